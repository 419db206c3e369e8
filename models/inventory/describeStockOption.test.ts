import { calculateBranch } from '@/models/circuit/calculateBranch';

import { describeStockOption } from './describeStockOption';

function createBranch(overrides = {}) {
  return calculateBranch({
    supplyVolts: 5,
    forwardVolts: 2,
    targetCurrentAmps: 0.02,
    seriesCount: 1,
    stringCount: 1,
    eSeries: 'E24',
    ...overrides,
  });
}

describe('describeStockOption', () => {
  it('invites the user to fill an empty inventory', () => {
    expect(describeStockOption(createBranch(), []).subtitle).toBe('Mark the resistors you have');
  });

  it('says that the snapped value is in stock', () => {
    expect(describeStockOption(createBranch(), [100, 150])).toEqual({
      title: '150 Ω is in stock',
      subtitle: 'From my resistors',
    });
  });

  it('gives the larger part of a series pair more power', () => {
    expect(describeStockOption(createBranch({ supplyVolts: 12 }), [110, 390]).parts).toEqual([
      { ohms: 390, powerText: '156 mW', ratingText: 'Needs 1/2 W' },
      { ohms: 110, powerText: '44 mW', ratingText: 'Needs 1/8 W' },
    ]);
  });

  it('gives the smaller part of a parallel pair more power', () => {
    expect(describeStockOption(createBranch({ supplyVolts: 12 }), [750, 1500]).parts).toEqual([
      { ohms: 1500, powerText: '66.7 mW', ratingText: 'Needs 1/4 W' },
      { ohms: 750, powerText: '133 mW', ratingText: 'Needs 1/2 W' },
    ]);
  });

  it('describes two equal parts once', () => {
    expect(describeStockOption(createBranch(), [300])).toMatchObject({
      title: '300 Ω and 300 Ω in parallel',
      parts: [{ ohms: 300, powerText: '30 mW each' }],
    });
  });

  it('states the required rating of a part above 5 W', () => {
    const branch = createBranch({ supplyVolts: 12, targetCurrentAmps: 1 });

    expect(describeStockOption(branch, [11]).parts[0].ratingText).toBe('Needs at least 18.2 W');
  });

  it('gives the current of each LED and the full power of a shared resistor', () => {
    expect(describeStockOption(createBranch({ stringCount: 4, isResistorShared: true }), [47])).toEqual({
      title: '47 Ω also works',
      subtitle: 'From my resistors · 16 mA per LED',
      parts: [{ ohms: 47, powerText: '191 mW', ratingText: 'Needs 1/2 W' }],
    });
  });

  it('says how many pairs several strings need', () => {
    const branch = createBranch({ supplyVolts: 12, seriesCount: 3, stringCount: 4 });

    expect(describeStockOption(branch, [150]).quantityText).toBe('Use 4 pairs, one per string');
  });

  it('names the searched range when nothing is within a factor of 2', () => {
    expect(describeStockOption(createBranch(), [10_000]).subtitle).toMatch(/^None .* 150 Ω to 300 Ω$/);
  });
});
