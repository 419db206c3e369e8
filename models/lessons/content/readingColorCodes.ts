import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '5mm-red', vs: '9', ifMa: '15', eSeries: 'E24' },
};

const markdown = `
Printed numbers would be tiny on a resistor, and might end up facing the board. Coloured bands can be read from any side. Each colour stands for a digit, and once you know the ten of them you can sort a whole drawer by eye.

![From 2 to 7, the colours follow the rainbow.](color-key)

## Four bands

Find the gold or silver band and hold it on the right. Then read from the left:

1. The first two bands are **digits**.
2. The third is the **multiplier**. Think of it as the number of zeros to add.
3. The last is the **tolerance**, or how far the real value may be from the marked one. Gold is ±5% and silver is ±10%.

From 1 Ω to 9.1 Ω the multiplier is gold, which divides by ten. So yellow, violet, gold, gold is 4.7 Ω.

## Worked example: One from the drawer

You pick up a resistor marked yellow, violet, brown, gold. Yellow is 4 and violet is 7, which makes 47. Brown adds one zero.

![Two digits, a multiplier and a tolerance.](four-bands)

~~~
Digits times multiplier: 47 × 10 = 470 Ω
Gold allows 5% either way: 470 Ω × 0.05 = 23.5 Ω
~~~

So if your meter shows 461 Ω or 485 Ω, nothing is wrong. This one would run a red LED at about 15 mA from 9 V.

[Scroll down in the calculator to see both codes for 470 Ω.](try-it)

## Five bands

More precise resistors, often with a blue body, have **three digits** before the multiplier. Their tolerance band is usually brown, for ±1%.

The same 470 Ω now reads yellow, violet, black, black, brown. The digits are 4, 7 and 0, and the black multiplier adds no zeros. For an LED, either kind does the job equally well.

![The extra digit moves the multiplier down one colour, from brown to black.](five-bands)

> ### Reading five bands backwards
>
> Brown is both the digit 1 and the ±1% tolerance, so many resistors have brown at both ends. One marked brown, black, black, red, brown is 10 kΩ. From the wrong end it is 120 Ω, which is just as believable. Look for a wider gap before the tolerance band, and keep that end on the right.

![The same five colours in opposite orders. The gap can be subtle, so measure if you are unsure.](reversed-bands)

## Numbers instead of colours

Surface-mount (SMD) resistors use the same idea in print. The last digit is the number of zeros, so 471 is 470 Ω, and 220 is only 22 Ω. An R marks the decimal point: 4R7 is 4.7 Ω. Circuit diagrams do the same with k, so 4k7 is 4.7 kΩ.

## When in doubt, measure

Red, orange and brown look alike under a warm lamp, and are harder still to tell apart if you are colour-blind. A multimeter on its Ω range settles it in seconds. Measure the resistor out of the circuit, and keep your fingers off the metal tips.

No meter to hand? Open **Read a resistor** on the Calculate tab and tap in the colours you see.
`;

export const READING_COLOR_CODES: Lesson = {
  id: 5,
  title: 'Reading colour codes',
  summary: 'From bands to ohms',
  cover: { kind: 'resistor', ohms: 470, bandCount: 5 },
  markdown,
  example,
  figures: {
    'color-key': { kind: 'colorKey' },
    'four-bands': { kind: 'colorCodes', ohmsValues: [470], bandCount: 4 },
    'five-bands': { kind: 'colorCodes', ohmsValues: [470], bandCount: 5 },
    'reversed-bands': { kind: 'colorCodes', ohmsValues: [10_000, 120], bandCount: 5 },
  },
  question: {
    prompt: 'A resistor is marked red, red, brown, gold. What is its value?',
    options: ['22 Ω', '220 Ω', '221 Ω', '2.2 kΩ'],
    answerIndex: 1,
    explanation:
      'Red and red make 22. With four bands, the third is the multiplier and not a digit, so brown adds one zero: 220 Ω. Gold says it is within 5%.',
  },
};
