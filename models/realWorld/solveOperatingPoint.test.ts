import { solveOperatingPoint } from './solveOperatingPoint';

const RED_STRING = {
  curve: { typicalVolts: 2, typicalAmps: 0.02, ideality: 4.2 },
  seriesCount: 1,
  stringCount: 1,
  stringOhms: 150,
};

// The expected currents come from ngspice 39.
it.each([
  [5, 150, 1, 2, 20, 4.2, 20],
  [5.25, 142.5, 1, 1.8, 20, 4.2, 24.07],
  [4.75, 157.5, 1, 2.4, 20, 4.2, 15.11],
  [5, 910, 1, 3.2, 20, 8.5, 2.482],
  [14.4, 120, 3, 3.2, 20, 8.5, 36.67],
  [3.3, 5.1, 1, 3.2, 20, 8.5, 19.88],
  [3.3, 4.845, 1, 2.8, 20, 8.5, 56.28],
  [3, 51, 1, 3.2, 20, 8.5, 3.539],
  [12, 27, 1, 3.2, 350, 7.5, 326.4],
  [5, 39, 1, 1.35, 100, 2.8, 93.71],
  [60, 620000, 1, 2, 20, 4.2, 0.09449],
  [48, 300, 13, 3.2, 20, 8.5, 20.91],
])(
  'is within 0.5%% of ngspice for %d V, %d Ω and %d LEDs of %d V',
  (supplyVolts, stringOhms, seriesCount, typicalVolts, typicalMa, ideality, expectedMa) => {
    const curve = { typicalVolts, typicalAmps: typicalMa / 1000, ideality };
    const { currentAmps } = solveOperatingPoint(
      { supplyVolts, sourceOhms: 0 },
      { curve, seriesCount, stringCount: 1, stringOhms },
    );

    expect(Math.abs((currentAmps * 1000) / expectedMa - 1)).toBeLessThan(0.005);
  },
);

it('passes the current of every string through the source resistance', () => {
  const shared = solveOperatingPoint({ supplyVolts: 5, sourceOhms: 30 }, RED_STRING, [
    { ...RED_STRING, stringCount: 3 },
  ]);
  const equivalent = solveOperatingPoint(
    { supplyVolts: 5, sourceOhms: 0 },
    { ...RED_STRING, stringOhms: 150 + 4 * 30 },
  );

  expect(shared.currentAmps).toBeCloseTo(equivalent.currentAmps, 9);
});
