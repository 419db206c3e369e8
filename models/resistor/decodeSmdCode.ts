import { E96_SIGNIFICANDS, EIA_96_EXPONENTS } from '@/constants/eia96';

import { composeResistance } from './resistorDigits';

const MAX_SMD_CODE_LENGTH = 4;

export interface SmdReading {
  ohms: number;
  formatName: string;
  explanation: string;
}

/** `code` is the typed text in upper case without whitespace. */
export type SmdResult = { code: string } & (
  | { status: 'incomplete' }
  | { status: 'invalid'; message: string }
  | { status: 'decoded'; readings: SmdReading[] }
);

const ZERO_PATTERN = /^0+R?0*$/;
const DIGIT_PATTERN = /^[1-9]\d{2,3}$/;
const DECIMAL_PATTERN = /^\d*R\d*$/;
const EIA_96_PATTERN = /^\d\d[A-Z]$/;
const LEADING_ZERO_PATTERN = /^0\d{2,3}$/;
const INCOMPLETE_PATTERN = /^(\d{0,2}|R0{0,2})$/;

function formatMultiplier(exponent: number): string {
  return `× ${composeResistance({ significand: 1, exponent })} Ω`;
}

function readZeroCode(code: string): SmdReading | null {
  if (!ZERO_PATTERN.test(code)) return null;
  return {
    ohms: 0,
    formatName: 'Zero-ohm link',
    explanation: 'It acts as a wire and does not limit current.',
  };
}

function readDigitCode(code: string): SmdReading | null {
  if (!DIGIT_PATTERN.test(code)) return null;
  const digits = { significand: Number(code.slice(0, -1)), exponent: Number(code.slice(-1)) };
  return {
    ohms: composeResistance(digits),
    formatName: `${code.length}-digit code`,
    explanation: `The last digit counts the zeros: ${digits.significand} ${formatMultiplier(digits.exponent)}.`,
  };
}

function readDecimalCode(code: string): SmdReading | null {
  const ohms = DECIMAL_PATTERN.test(code) ? Number(`0${code.replace('R', '.')}`) : 0;
  return ohms > 0 ? { ohms, formatName: 'R notation', explanation: 'R marks the decimal point.' } : null;
}

function readEia96Code(code: string): SmdReading | null {
  if (!EIA_96_PATTERN.test(code)) return null;
  const indexText = code.slice(0, 2);
  const letter = code.slice(2);
  const significand = E96_SIGNIFICANDS[Number(indexText) - 1];
  const exponent = EIA_96_EXPONENTS[letter];
  if (significand === undefined || exponent === undefined) return null;

  const digits = { significand, exponent };
  return {
    ohms: composeResistance(digits),
    formatName: 'EIA-96 code',
    explanation: `${indexText} stands for ${significand}, and ${letter} for ${formatMultiplier(exponent)}.`,
  };
}

function listReadings(code: string): SmdReading[] {
  if (code.length > MAX_SMD_CODE_LENGTH) return [];
  const readings = [readZeroCode, readDigitCode, readDecimalCode, readEia96Code].flatMap(
    (readCode) => readCode(code) ?? [],
  );
  // 01R is 1 Ω in two formats.
  return readings.filter(({ ohms }, index) => ohms !== readings[index - 1]?.ohms);
}

function describeInvalidCode(code: string): string {
  if (EIA_96_PATTERN.test(code)) {
    return 'An EIA-96 code is a number from 01 to 96, then one of the letters A to F, H, R, S, X, Y or Z.';
  }
  if (LEADING_ZERO_PATTERN.test(code)) {
    return 'A code of only digits does not start with 0. The chip may be upside down, or below 1 Ω with its R left out, as 047 for R047.';
  }
  return 'Enter the 3 or 4 characters on the chip, such as 472, 1002, 4R7 or 66B.';
}

/** Decodes a 3-digit, 4-digit, R-notation or EIA-96 marking. A code such as `10R` has two readings. */
export function decodeSmdCode(text: string): SmdResult {
  const code = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const readings = listReadings(code);
  if (readings.length > 0) return { code, status: 'decoded', readings };
  if (INCOMPLETE_PATTERN.test(code)) return { code, status: 'incomplete' };
  return { code, status: 'invalid', message: describeInvalidCode(code) };
}
