import { getCatalogPart } from '@/models/led/catalog';

import { evaluateGraph } from './evaluateGraph';
import { EXAMPLE_GRAPH_TEXTS } from './graphForm';

function evaluateTexts(type, texts, partId = '5mm-red') {
  const led = getCatalogPart(partId);
  return evaluateGraph({ type, led, texts: { ...EXAMPLE_GRAPH_TEXTS, ...texts }, eSeries: 'E24' });
}

describe('evaluateGraph', () => {
  it('accepts a decimal comma, spaces and the unit', () => {
    const { spec } = evaluateTexts('resistanceSupply', { minSupplyVolts: '3,3', maxSupplyVolts: ' 9 v' });

    expect(spec.xAxis.defaultRange).toEqual({ min: 3.3, max: 9 });
  });

  it('reports each invalid field', () => {
    const { errors } = evaluateTexts('resistanceSupply', { minSupplyVolts: '', maxSupplyVolts: '61' });

    expect(errors.map(({ field }) => field)).toEqual(['minSupplyVolts', 'maxSupplyVolts']);
  });

  it.each(['4', '5', '5.05'])('rejects a range from 5 V to %s V', (maxSupplyVolts) => {
    expect(evaluateTexts('resistanceSupply', { minSupplyVolts: '5', maxSupplyVolts }).errors).toEqual([
      { field: 'maxSupplyVolts', message: 'The range must end at least 0.1 V above 5 V.' },
    ]);
  });

  it('accepts a range of exactly 0.1 V', () => {
    expect(evaluateTexts('resistanceSupply', { minSupplyVolts: '3.2', maxSupplyVolts: '3.3' }).status).toBe(
      'plotted',
    );
  });

  it.each([
    ['resistanceSupply', 'maxSupplyVolts'],
    ['powerCurrent', 'supplyVolts'],
  ])('asks for more than Vf when the %s supply equals it', (type, field) => {
    expect(evaluateTexts(type, { [field]: '2' }).errors).toEqual([
      { field, message: 'Enter more than 2 V.' },
    ]);
  });

  it('ignores the fields of other graph types', () => {
    expect(evaluateTexts('powerCurrent', { minSupplyVolts: '' }).status).toBe('plotted');
  });

  it('names the channels that the supply cannot light', () => {
    expect(evaluateTexts('powerCurrent', { supplyVolts: '3' }, '5050-rgb').warning).toBe(
      'Supply too low for green and blue',
    );
  });

  it.each([
    ['currentVoltage', '5mm-flashing-red', /switches it on and off/],
    ['currentVoltage', 'ws2812-strip-30', /chip in each pixel/],
    ['currentVoltage', '12v-strip-5050-rgb', /Built-in resistors/],
    ['resistanceSupply', '12v-strip-5050-rgb', /needs no resistor/],
    ['powerCurrent', 'ws2812-strip-30', /needs no resistor/],
  ])('explains why there is no %s graph for %s', (type, partId, expectedMessage) => {
    expect(evaluateTexts(type, {}, partId).message).toMatch(expectedMessage);
  });

  it('plots the resistor of a flashing LED, as the calculators do', () => {
    expect(evaluateTexts('resistanceSupply', {}, '5mm-flashing-red').status).toBe('plotted');
  });
});
