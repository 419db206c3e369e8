import { evaluateExample } from '@/models/calculator/evaluateExample';
import { calculateMaxSeriesCount } from '@/models/circuit/calculateBranch';
import { getCatalogPart } from '@/models/led/catalog';
import { calculateStripPower, formatSupply } from '@/models/led/stripPower';
import { findSupplyPreset } from '@/models/supply/supplyPreset';
import { formatExample } from '@/tests/helpers/lessonNumbers';
import { formatQuantity } from '@/utils/formatQuantity';

import { findLesson } from '../lessons';

const getValueTexts = ({ bars }) => bars.map(({ valueText }) => valueText);

describe('lesson 6', () => {
  const { markdown, example, question } = findLesson(6);

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(`4 × 2 V = ${result.stringVoltage}`);
    expect(markdown).toContain(result.resistanceFormula);
    expect(markdown).toContain(result.powerFormula);
    expect(markdown).toContain(`so a ${result.rating} resistor`);
  });

  it('quotes the efficiency with one LED and with four', () => {
    expect(markdown).toContain(`With one LED on 12 V, only ${formatExample(example, { n: '1' }).efficiency}`);
    expect(markdown).toContain(`With four, ${formatExample(example).efficiency}`);
  });

  it.each(['1', '3', '4', '5'])('tabulates the real-world range for n = %s', (n) => {
    const { snapped, lowestMa, highestMa } = formatExample(example, { n });

    expect(markdown).toContain(`| ${n} | ${snapped} | ${lowestMa}–${highestMa} mA |`);
  });

  it('sizes the resistor of the mixed string from its summed voltage', () => {
    const { stringVoltage, snapped } = formatExample(example, { n: '1', vf: String(2 + 2 + 3.2) });

    expect(markdown).toContain(`need ${stringVoltage}, so on 12 V they take ${snapped}`);
  });

  it('has the maximum series count as its answer', () => {
    const { stringVoltage, resistorVoltage } = formatExample(example, {
      ledRef: '5mm-white',
      n: String(calculateMaxSeriesCount(12, 3.2)),
    });

    expect(question.explanation).toContain(
      `${question.options[question.answerIndex]} need ${stringVoltage}, which leaves ${resistorVoltage}`,
    );
  });
});

describe('lesson 7', () => {
  const { markdown, example, figures } = findLesson(7);
  const parallelExample = figures['parallel-circuit'].example;

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(`3 × 3.2 V = ${result.stringVoltage}`);
    expect(markdown).toContain(result.resistanceFormula);
    expect(markdown).toContain(`4 × ${result.current} = ${result.totalCurrent}`);
    expect(markdown).toContain(`sheds only ${result.resistorPower}`);
  });

  it('quotes the per-LED result', () => {
    const { snapped, current, totalCurrent } = formatExample(parallelExample);

    expect(markdown).toContain(`need ${snapped} each for ${current}, and draw ${totalCurrent}`);
  });

  it('quotes the shared resistor', () => {
    expect(markdown).toContain(
      `a single ${formatExample(parallelExample, { parallelMode: 'shared' }).snapped}`,
    );
  });

  it('charts the currents of mismatched LEDs that the text quotes', () => {
    expect(getValueTexts(figures['sharing-bars'])).toEqual(['21 + 20 + 19 mA', '38 + 15 + 6 mA']);
    expect(markdown).toContain('takes about 38 mA');
  });

  it('quotes the planner’s resistors for 14 LEDs', () => {
    const { circuit } = evaluateExample('array', { ...example.params, ledCount: '14' });
    const [fullString, shortString] = circuit.solvedBranches;

    expect(markdown).toContain(`${shortString.snappedOhms} Ω instead of ${fullString.snappedOhms} Ω`);
  });
});

describe('lesson 8', () => {
  const { markdown, example } = findLesson(8);

  it('prints the calculator’s results in the worked example', () => {
    const { circuit } = evaluateExample(example.type, example.params);

    for (const { inputs, snappedOhms } of circuit.branches) {
      expect(markdown).toContain(
        `(5 V − ${inputs.forwardVolts} V) ÷ ${inputs.targetCurrentAmps} A = ${snappedOhms} Ω`,
      );
    }
    expect(markdown).toContain(`3 × 15 mA = ${formatExample(example).totalCurrent}`);
  });
});

describe('lesson 9', () => {
  const { markdown, example, figures } = findLesson(9);

  it('prints the calculator’s results in the worked example', () => {
    const result = formatExample(example);

    expect(markdown).toContain(result.resistanceFormula);
    expect(markdown).toContain(`${result.exact} → ${result.snapped}`);
    expect(markdown).toContain(`${result.resistorVoltage} ÷ ${result.snapped} = ${result.current}`);
    expect(markdown).toContain(`1.8 V × 0.29 A = ${result.load.resistorWatts.toFixed(2)} W`);
    expect(markdown).toContain(`1.04 W → ${result.rating}`);
  });

  it('quotes the powers of a 3 W LED on 12 V', () => {
    const result = formatExample(example, { ledRef: '3w-warm-white', vs: '12', ifMa: '700' });

    expect(markdown).toContain(
      `${result.snapped}, and it burns ${result.resistorPower} to deliver ${result.ledPower}`,
    );
  });

  it.each(figures['power-packages'].items)('labels $ledId with its catalog current', ({ ledId, detail }) => {
    expect(detail).toBe(`${getCatalogPart(ledId).ifTypMa} mA`);
  });
});

describe('lesson 10', () => {
  const { markdown, example, figures, question } = findLesson(10);
  const pixelMa = getCatalogPart('ws2812-strip-60').ifTypMa;
  const formatPixelCurrent = (pixelCount) => formatQuantity((pixelCount * pixelMa) / 1000, 'A');

  it('prints the calculator’s results in the worked example', () => {
    const { snapped, current, totalCurrent } = formatExample(example);

    expect(markdown).toContain(`(12 V − 3 × 3 V) ÷ ${snapped} = ${current}`);
    expect(markdown).toContain(`20 × ${current} = ${totalCurrent}`);
    expect(markdown).toContain(`5 × ${totalCurrent} = 2 A`);
  });

  it('recommends the same supply as the strip’s datasheet', () => {
    const { amps, requiredAmps, supply } = calculateStripPower(
      getCatalogPart('12v-strip-3528-warm-white').strip,
      5,
    );

    expect(markdown).toContain(`${amps} A × 1.2 = ${requiredAmps} A → ${supply.amps} A`);
    expect(markdown).toContain(`${formatSupply(supply)} supply, which may be labelled ${supply.watts} W`);
  });

  it('has the datasheet’s supply for 50 pixels as its answer', () => {
    const { supply } = calculateStripPower(getCatalogPart('ws2812-strip-60').strip, 50 / 60);

    expect(question.options[question.answerIndex]).toBe(formatSupply(supply));
  });

  it('quotes the segment current at 14.4 V', () => {
    expect(markdown).toContain(`the same sum gives ${formatExample(example, { vs: '14.4' }, 150).current}`);
  });

  it('charts the catalog currents for one metre', () => {
    expect(getValueTexts(figures['current-bars'])).toEqual(['400 mA', '1.2 A', '3.6 A']);
  });

  it('derives the WS2812 currents from the catalog', () => {
    expect(markdown).toContain(`${formatPixelCurrent(60)} for one metre and ${formatPixelCurrent(300)} for`);
    expect(question.explanation).toContain(`50 × ${pixelMa} mA = ${formatPixelCurrent(50)}`);
  });

  it('derives the pixel count for USB from the preset limit', () => {
    const { limitMa } = findSupplyPreset('usb');

    expect(markdown).toContain(`${limitMa} mA, enough for just ${Math.floor(limitMa / pixelMa)} pixels`);
  });
});
