import { buildResistanceSupplySpec } from '@/models/chart/buildResistanceSupplySpec';
import { getCatalogPart } from '@/models/led/catalog';

import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '5mm-red', vs: '5', ifMa: '20', eSeries: 'E24' },
};

const markdown = `
Choosing a resistor takes three numbers: the supply voltage, the LED’s forward voltage and the current you want. One rule ties them together. **Ohm’s law** says that a resistor’s value is the voltage across it divided by the current through it.

## Worked example: A red LED on 5 V

A red LED keeps about 2 V for itself. On a 5 V supply that leaves **3 V** across the resistor, and the resistor turns those 3 V into a current. Say you want 20 mA. The sum needs amps, so divide by 1000 to get 0.02 A.

![The LED takes its share. The resistor gets the rest.](red-circuit)

~~~
(5 V − 2 V) ÷ 0.02 A = 150 Ω
~~~

[Open “Show the working” to follow each step.](try-it)

## Why not the nearest value?

Resistors come in standard values. The **E12** series has twelve steps (10, 12, 15, 18, 22, 27, 33, 39, 47, 56, 68 and 82), then repeats them ten times larger. **E24** adds a step in each gap.

When your answer falls between two values, take the larger one. A little less current is hard to see, and it keeps the LED safe.

A white LED on 9 V needs 290 Ω for 20 mA. The nearest E12 value is 270 Ω, but that lets 21.5 mA through. Go up to 330 Ω and you get 17.6 mA, which looks just the same.

![The resistor for that white LED from 5 V to 12 V. The E12 steps never dip below the exact value.](standard-values)

## 20 mA is often far too bright

Datasheets quote 20 mA because that is where the maker tests the LED. It is not a target. A modern LED at 20 mA can be dazzling on a front panel, and 2 to 5 mA is often plenty indoors. Your eyes help too: half the current looks much more than half as bright.

| Red LED on 5 V | Current | Resistor |
| --- | --- | --- |
| Daylight | 20 mA | 150 Ω |
| Bright room | 10 mA | 300 Ω |
| Front panel | 5 mA | 620 Ω |
| Bedside | 2 mA | 1.5 kΩ |

![With 620 Ω the LED is still easy to see, on a quarter of the current.](dim-circuit)

## Mind the pin

If a microcontroller pin powers the LED, the pin has a limit of its own, and it may be well under the LED’s. Nothing in the pin enforces that limit. Your resistor has to.

| Board | Pin | Limit |
| --- | --- | --- |
| Arduino Uno R3 | 5 V | 20 mA |
| Arduino Uno R4 | 5 V | 8 mA |
| ESP32 | 3.3 V | 20 mA |
| Raspberry Pi Pico | 3.3 V | 12 mA |
| Raspberry Pi 4 | 3.3 V | 8 mA |
| micro:bit | 3.3 V | 5 mA |

The two Raspberry Pi figures need the pin set to its highest drive strength, so aim lower. Choose your board from a calculator’s supply presets and Ohmlight checks the limit for you. For more current, let the pin switch a transistor.

> ### Dividing by 20 instead of 0.02
>
> Leave the current in milliamps and the sum gives 0.15 Ω, which is little better than a piece of wire. A small LED usually needs somewhere between a hundred and a few thousand ohms. If your answer is far outside that, check the units.
`;

export const CHOOSING_THE_RESISTOR: Lesson = {
  id: 3,
  title: 'Choosing the resistor',
  summary: 'Ohm’s law at work',
  cover: { kind: 'resistor', ohms: 150, bandCount: 4 },
  markdown,
  example,
  figures: {
    'red-circuit': { kind: 'circuit', example },
    'standard-values': {
      kind: 'chart',
      chart: buildResistanceSupplySpec(getCatalogPart('5mm-white'), { min: 5, max: 12 }, 'E12'),
    },
    'dim-circuit': { kind: 'circuit', example: deriveExample(example, { ifMa: '5' }) },
  },
  question: {
    prompt:
      'You want close to 10 mA, but no more, through a red LED (2 V) on 9 V. Which resistor do you fit?',
    options: ['200 Ω', '680 Ω', '750 Ω'],
    answerIndex: 2,
    explanation:
      'The sum is (9 V − 2 V) ÷ 0.01 A = 700 Ω. The next E24 value up is 750 Ω, which gives 9.33 mA. Although 680 Ω is nearer, it lets 10.3 mA through.',
  },
};
