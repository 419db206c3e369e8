import { getCatalogPart } from '@/models/led/catalog';
import { getLedDie } from '@/models/led/ledDie';
import { calculateDiodeCurrent } from '@/models/led/shockley';
import { encodeColorBands, formatBandColors } from '@/models/resistor/colorCode';
import { findSupplyPreset } from '@/models/supply/supplyPreset';
import { formatExample } from '@/tests/helpers/lessonNumbers';

import { findLesson } from '../lessons';

describe('lesson 1', () => {
  const { markdown, example } = findLesson(1);

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(result.headroomFormula);
    expect(markdown).toContain(result.ohmsLawFormula);
    expect(markdown).toContain(`${result.exact} → ${result.snapped}`);
    expect(markdown).toContain(`The same ${result.current} flows`);
  });
});

describe('lesson 2', () => {
  const { markdown, example, question } = findLesson(2);

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(result.headroomFormula);
    expect(markdown).toContain(result.ohmsLawFormula);
    expect(markdown).toContain(`(5 V − 3 V) ÷ 180 Ω = ${formatExample(example, { vf: '3' }, 180).current}`);
  });

  it.each(['red', 'yellow', 'green', 'true-green', 'blue', 'white'])(
    'tabulates the catalog voltages of 5mm-%s',
    (color) => {
      const { colour, vfTyp, vfMin, vfMax } = getCatalogPart(`5mm-${color}`);

      expect(markdown).toContain(`| ${colour} | ${vfTyp} V | ${vfMin}–${vfMax} V |`);
    },
  );

  it('quotes points on the red LED’s Shockley curve', () => {
    const die = getLedDie(getCatalogPart('5mm-red'));

    expect(markdown).toContain(`about ${Math.round(1000 * calculateDiodeCurrent(die, 1.8))} mA at 1.8 V`);
    expect(markdown).toContain(`By 2.1 V it is past its ${1000 * die.maxAmps} mA limit`);
    expect(calculateDiodeCurrent(die, 2.1)).toBeGreaterThan(die.maxAmps);
  });

  it('quotes the real-world range of a blue LED on an ESP32 pin', () => {
    const { snapped, lowestMa, highestMa } = formatExample(example, { vs: '3.3', supplyPreset: 'esp32-pin' });

    expect(markdown).toContain(`The sum gives ${snapped}`);
    expect(markdown).toContain(`from about ${lowestMa} mA to ${highestMa} mA`);
  });

  it('explains the answer with the calculator’s current', () => {
    expect(question.explanation).toContain(`÷ 150 Ω = ${formatExample(example, {}, 150).current}`);
  });
});

describe('lesson 3', () => {
  const { markdown, example, question } = findLesson(3);

  it('prints the calculator’s result in the worked example', () => {
    expect(markdown).toContain(formatExample(example).resistanceFormula);
  });

  it('compares the E12 values on both sides of the exact resistance', () => {
    const overrides = { ledRef: '5mm-white', vs: '9', eSeries: 'E12' };
    const result = formatExample(example, overrides);

    expect(markdown).toContain(`needs ${result.exact} for 20 mA`);
    expect(markdown).toContain(`270 Ω, but that lets ${formatExample(example, overrides, 270).current}`);
    expect(markdown).toContain(`Go up to ${result.snapped} and you get ${result.current}`);
  });

  it.each(['20', '10', '5', '2'])('tabulates the snapped resistance for %s mA', (ifMa) => {
    expect(markdown).toContain(`| ${ifMa} mA | ${formatExample(example, { ifMa }).snapped} |`);
  });

  it.each([
    ['Arduino Uno R3', 'uno-r3-pin'],
    ['Arduino Uno R4', 'uno-r4-pin'],
    ['ESP32', 'esp32-pin'],
    ['Raspberry Pi Pico', 'pico-pin'],
    ['Raspberry Pi 4', 'raspberry-pi-pin'],
    ['micro:bit', 'microbit-pin'],
  ])('tabulates the preset limit of the %s', (boardName, presetId) => {
    const { volts, limitMa } = findSupplyPreset(presetId);

    expect(markdown).toContain(`| ${boardName} | ${volts} V | ${limitMa} mA |`);
  });

  it('has the snapped resistance as its answer', () => {
    const result = formatExample(example, { vs: '9', ifMa: '10' });

    expect(question.options[question.answerIndex]).toBe(result.snapped);
    expect(question.explanation).toContain(result.resistanceFormula);
    expect(question.explanation).toContain(`${result.snapped}, which gives ${result.current}`);
  });
});

describe('lesson 4', () => {
  const { markdown, example } = findLesson(4);

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(result.resistanceFormula);
    expect(markdown).toContain(result.powerFormula);
    expect(markdown).toContain(`2 × ${result.resistorPower} = 496 mW → ${result.rating}`);
    expect(markdown).toContain(`the LED gets just ${result.ledPower}`);
  });

  it('quotes the resistor power of the example in lesson 3', () => {
    expect(markdown).toContain(formatExample(findLesson(3).example).powerFormula);
  });

  it('quotes the load on a resistor sized for 12 V', () => {
    const designed = formatExample(example, { vs: '12' });
    const actual = formatExample(example, {}, 510);

    expect(markdown).toContain(`choose ${designed.snapped} and expect ${designed.resistorPower}`);
    expect(markdown).toContain(`climbs to ${actual.current}, and the heat to ${actual.resistorPower}`);
  });

  it('quotes the result for 5 mA', () => {
    const { snapped, resistorPower } = formatExample(example, { ifMa: '5' });

    expect(markdown).toContain(`becomes ${snapped}, with only ${resistorPower}`);
  });
});

describe('lesson 5', () => {
  const { markdown, example, question } = findLesson(5);
  const formatCode = (ohms, bandCount) =>
    formatBandColors(encodeColorBands(ohms, bandCount).map(({ color }) => color));

  it('decodes the resistor that the calculator selects for the example', () => {
    expect(markdown).toContain(`47 × 10 = ${formatExample(example).snapped}`);
  });

  it.each([
    `marked ${formatCode(470, 4)}`,
    `470 Ω now reads ${formatCode(470, 5)}`,
    `${formatCode(4.7, 4)} is 4.7 Ω`,
    `${formatCode(10_000, 5)} is 10 kΩ`,
  ])('prints the encoder’s colours: %s', (phrase) => {
    expect(markdown.toLowerCase()).toContain(phrase.toLowerCase());
  });

  it('names the resistance whose code is the reverse of 10 kΩ', () => {
    const [, reversedOhms] = markdown.match(/From the wrong end it is (\d+) Ω/);

    expect(formatCode(Number(reversedOhms), 5).split(', ')).toEqual(
      formatCode(10_000, 5).split(', ').reverse(),
    );
  });

  it('asks about the colours of its answer', () => {
    expect(question.prompt).toContain(formatCode(parseFloat(question.options[question.answerIndex]), 4));
  });
});
