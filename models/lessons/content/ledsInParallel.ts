import { buildSharingBar } from '../figureBars';
import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'matrix',
  params: { ledRef: '5mm-white', vs: '12', ifMa: '20', n: '3', m: '4', eSeries: 'E24' },
};

const parallelExample: LessonExample = {
  type: 'parallel',
  params: { ledRef: '5mm-red', vs: '5', ifMa: '20', m: '3', parallelMode: 'perLed', eSeries: 'E24' },
};

const MISMATCHED_FORWARD_VOLTS = [1.9, 2, 2.1];

const markdown = `
A 5 V supply cannot light a long string. Instead, you can give each LED its own path from positive to ground. The LEDs are then **in parallel**, and each path is called a **branch**. The rules are the opposite of those for series:

- **Every branch gets the full supply voltage.** Work out its resistor as if it were the only one.
- **The currents add up.** The supply has to deliver the total.

Three red LEDs on 5 V need 150 Ω each for 20 mA, and draw 60 mA together. If one comes loose, the other two carry on as before.

![Three branches, each with a resistor of its own.](parallel-circuit)

## Why not share one resistor?

On paper, a single 51 Ω resistor could feed all three. It would set the total current well enough. What it cannot do is decide how that current divides.

LEDs wired directly side by side all have the same voltage across them, yet no two need quite the same. Remember the steep curve in lesson\u00A02: the LED that needs the least voltage takes far more than its share.

![Estimated currents in three red LEDs whose forward voltages are 1.9 V, 2 V and 2.1 V.](sharing-bars)

> ### One resistor for a row of LEDs
>
> It often looks fine on the first day. But here the greediest LED takes about 38 mA, well over its 30 mA limit. It warms up, its voltage drops, and it takes even more. If it burns out, its share goes to the others and they follow. Resistors cost pennies, so give every branch its own.

## The best of both

Series saves current, and parallel lets you keep adding LEDs. A **matrix** does both. You make strings as long as the supply allows, give each string one resistor, and connect the strings in parallel.

Here a matrix means LEDs that all light together. A dot-matrix display, which switches each dot separately, is wired differently.

## Worked example: A 12-LED lamp

You have twelve white LEDs and a 12 V adapter. At 3.2 V each, three fit in a string, so you need four strings.

~~~
Voltage for one string: 3 × 3.2 V = 9.6 V
Resistor for each string: (12 V − 9.6 V) ÷ 0.02 A = 120 Ω
Current for four strings: 4 × 20 mA = 80 mA
~~~

![Four strings of three, and four resistors to buy.](matrix-circuit)

Each resistor sheds only 48 mW. Wired as twelve separate branches, the same lamp would draw about three times the current and give no more light.

[Add strings. The total current grows, but the resistor stays the same.](try-it)

## When the numbers do not divide

With fourteen LEDs, two are left over. They can form a shorter string, but it needs a larger resistor: 300 Ω instead of 120 Ω. Reuse the smaller value and those two LEDs get more than twice the current.

**Plan an array**, on the Calculate tab, works this out for any number of LEDs.
`;

export const LEDS_IN_PARALLEL: Lesson = {
  id: 7,
  title: 'LEDs in parallel, and matrices',
  summary: 'Sharing a supply fairly',
  cover: { kind: 'circuit', example: deriveExample(example, { m: '3' }) },
  markdown,
  example,
  figures: {
    'parallel-circuit': { kind: 'circuit', example: parallelExample },
    'sharing-bars': {
      kind: 'bars',
      bars: [
        buildSharingBar(parallelExample, MISMATCHED_FORWARD_VOLTS),
        buildSharingBar(deriveExample(parallelExample, { parallelMode: 'shared' }), MISMATCHED_FORWARD_VOLTS),
      ],
    },
    'matrix-circuit': { kind: 'circuit', example },
  },
  question: {
    prompt: 'A leg snaps off one LED in the 12-LED lamp. What do you see?',
    options: ['One LED goes dark', 'Three LEDs go dark', 'All twelve go dark'],
    answerIndex: 1,
    explanation:
      'The break stops the current in that string, so its three LEDs go out. The other strings have their own resistors and carry on at 20 mA each.',
  },
};
