import { calculateGlowOpacity, calculateParticleSpeed } from './animationValues';

it.each([
  [0.005, 0.25],
  [0.02, 1],
  [0.05, 1],
])('gives %d A of a 20 mA LED a glow opacity of %d', (currentAmps, expectedOpacity) => {
  expect(calculateGlowOpacity({ currentAmps, typicalAmps: 0.02 })).toBe(expectedOpacity);
});

it('adds about the same speed for each decade of current', () => {
  const [slow, medium, fast] = [0.01, 0.1, 1].map(calculateParticleSpeed);

  expect((fast - medium) / (medium - slow)).toBeCloseTo(1, 1);
});

it('caps the particle speed', () => {
  expect(calculateParticleSpeed(3)).toBe(calculateParticleSpeed(2));
});
