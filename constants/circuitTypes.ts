export const CALCULATOR_TYPES = ['single', 'series', 'parallel', 'matrix', 'rgb'] as const;
export type CalculatorType = (typeof CALCULATOR_TYPES)[number];

/** The five calculators and the array planner. */
export const CIRCUIT_TYPES = [...CALCULATOR_TYPES, 'array'] as const;
export type CircuitType = (typeof CIRCUIT_TYPES)[number];

export const CIRCUIT_LABELS: Record<CircuitType, { name: string; title: string; summary: string }> = {
  single: { name: 'Single', title: 'Single LED', summary: 'One LED, one resistor' },
  series: { name: 'Series', title: 'Series string', summary: 'LEDs in one string' },
  parallel: { name: 'Parallel', title: 'Parallel LEDs', summary: 'LEDs side by side' },
  matrix: { name: 'Matrix', title: 'Matrix', summary: 'Several strings' },
  rgb: { name: 'RGB', title: 'RGB LED', summary: 'A resistor per colour' },
  array: { name: 'Array', title: 'Plan an array', summary: 'Best wiring for any number of LEDs' },
};

export const CIRCUIT_ROUTES: Record<CircuitType, string> = {
  single: '/calculator/single',
  series: '/calculator/series',
  parallel: '/calculator/parallel',
  matrix: '/calculator/matrix',
  rgb: '/calculator/rgb',
  array: '/planner',
};

export const PARALLEL_MODES = ['perLed', 'shared'] as const;
export type ParallelMode = (typeof PARALLEL_MODES)[number];

export const RGB_CONFIGS = ['commonCathode', 'commonAnode'] as const;
export type RgbConfig = (typeof RGB_CONFIGS)[number];

export const RGB_CHANNELS = ['r', 'g', 'b'] as const;
export type RgbChannel = (typeof RGB_CHANNELS)[number];

export const RGB_CHANNEL_NAMES: Record<RgbChannel, string> = { r: 'Red', g: 'Green', b: 'Blue' };
