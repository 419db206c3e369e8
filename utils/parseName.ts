import size from 'lodash/size';

import { MAX_NAME_LENGTH } from '@/constants/inputLimits';

import type { ParseResult } from './parseDecimal';

/** Trims a typed name and checks its length. lodash `size` counts an emoji sequence as one character. */
export function parseName(text: string): ParseResult<string> {
  const name = text.trim();
  const characterCount = size(name);
  if (characterCount === 0) return { isValid: false, message: 'Enter a name.' };
  if (characterCount > MAX_NAME_LENGTH) {
    return {
      isValid: false,
      message: `Use at most ${MAX_NAME_LENGTH} characters. This name has ${characterCount}.`,
    };
  }
  return { isValid: true, value: name };
}
