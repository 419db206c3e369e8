import { buildVoltageBar } from '../figureBars';
import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'series',
  params: { ledRef: '5mm-red', vs: '12', ifMa: '20', n: '4', eSeries: 'E24' },
};

const markdown = `
Join LEDs in a chain, the short leg of each to the long leg of the next, and they are **in series**. The chain is called a **string**. It is the thriftiest way to light several LEDs, and it follows two rules:

- **The current is the same everywhere.** There is only one path, so four LEDs at 20 mA draw 20 mA in total.
- **The voltages add up.** Four red LEDs at 2 V each need 8 V between them.

One resistor looks after the whole string, and it can go anywhere in the chain.

## Worked example: Four LEDs on 12 V

You are making a rear light for a model from four red LEDs and a 12 V adapter. Treat the string as one big LED and carry on as before.

~~~
Voltage the LEDs need: 4 × 2 V = 8 V
Resistor for 20 mA: (12 V − 8 V) ÷ 0.02 A = 200 Ω
Heat in the resistor: 4 V × 20 mA = 80 mW
~~~

Twice that heat is 160 mW, so a 1/4 W resistor will do nicely.

![One loop, one resistor and the same current through all four LEDs.](string-circuit)

[Add LEDs until the supply runs out.](try-it)

## How many will fit?

Each LED you add uses voltage that the resistor would have wasted. With one LED on 12 V, only 17% of the power reaches it. With four, 67% does.

![Where the 12 V goes. Each red block is an LED, and the rest is left for the resistor.](voltage-bars)

But the resistor needs some headroom to do its job. A red LED can need anything from 1.8 V to 2.4 V, and in a string those differences add up. Here is how far a planned 20 mA could stray if every part were at its extreme:

| LEDs | Resistor | Current |
| --- | --- | --- |
| 1 | 510 Ω | 18–21 mA |
| 3 | 300 Ω | 16–23 mA |
| 4 | 200 Ω | 12–25 mA |
| 5 | 100 Ω | 6–29 mA |

A good habit is to leave the resistor **a fifth of the supply** or more. Ohmlight warns you when it has less than 15%, or less than 0.5 V. Leave extra with batteries: a 9 V battery is down to about 6.6 V near the end of its life.

> ### Filling the supply exactly
>
> Six 2 V LEDs add up to 12 V, so it seems you could skip the resistor. But then nothing sets the current. If the LEDs need a little more, they are dim. If they need a little less, or the adapter runs high, the current soars. Make two strings of three, each with its own 300 Ω resistor.

## Mixing colours

Different colours can share a string, as long as they all suit the same current. Just add up their voltages. Two reds and a blue need 7.2 V, so on 12 V they take 240 Ω for 20 mA. They may not look equally bright, and you cannot dim one without dimming the rest.

## If the whole string is dark

One backwards LED or one loose joint stops the current for all of them. Check that every LED faces the same way. If they do, test them one at a time on the same supply, through a 1 kΩ resistor.
`;

export const LEDS_IN_SERIES: Lesson = {
  id: 6,
  title: 'LEDs in series',
  summary: 'One string, one resistor',
  cover: { kind: 'circuit', example },
  markdown,
  example,
  figures: {
    'string-circuit': { kind: 'circuit', example },
    'voltage-bars': {
      kind: 'bars',
      bars: ['1', '3', '4', '5'].map((n) => buildVoltageBar(deriveExample(example, { n }))),
    },
  },
  question: {
    prompt: 'How many white LEDs (3.2 V each) can you put in one string on a 12 V adapter?',
    options: ['Three', 'Four', 'As many as you like'],
    answerIndex: 0,
    explanation:
      'Three need 9.6 V, which leaves 2.4 V for the resistor. Four would need 12.8 V, and that is more than the adapter gives.',
  },
};
