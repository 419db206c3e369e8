import { CHOOSING_THE_RESISTOR } from './content/choosingTheResistor';
import { FORWARD_VOLTAGE } from './content/forwardVoltage';
import { HIGH_POWER_LEDS } from './content/highPowerLeds';
import { LEDS_IN_PARALLEL } from './content/ledsInParallel';
import { LEDS_IN_SERIES } from './content/ledsInSeries';
import { LED_STRIPS } from './content/ledStrips';
import { POWER_AND_HEAT } from './content/powerAndHeat';
import { READING_COLOR_CODES } from './content/readingColorCodes';
import { RGB_LEDS } from './content/rgbLeds';
import { WHAT_IS_AN_LED } from './content/whatIsAnLed';
import type { Lesson } from './lessonTypes';

export const LESSONS: readonly Lesson[] = [
  WHAT_IS_AN_LED,
  FORWARD_VOLTAGE,
  CHOOSING_THE_RESISTOR,
  POWER_AND_HEAT,
  READING_COLOR_CODES,
  LEDS_IN_SERIES,
  LEDS_IN_PARALLEL,
  RGB_LEDS,
  HIGH_POWER_LEDS,
  LED_STRIPS,
];

export function findLesson(lessonId: number): Lesson | null {
  return LESSONS.find(({ id }) => id === lessonId) ?? null;
}
