import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'rgb',
  params: {
    ledRef: '5mm-rgb-common-cathode',
    vs: '5',
    channels: JSON.stringify({ r: { vf: 2, ifMa: 15 }, g: { vf: 3.2, ifMa: 15 }, b: { vf: 3.2, ifMa: 15 } }),
    eSeries: 'E24',
  },
};

const markdown = `
An RGB LED is three LEDs in one package: a red, a green and a blue. They sit so close together that your eye blends them into a single colour. The screen you are reading uses the same trick.

![Light does not mix like paint. Red and green make yellow.](color-mixes)

## Four legs, two kinds

Three LEDs would need six legs, so the maker joins one side of all three. That shared leg is the **common pin**, and it is the longest.

![The usual order of the legs. Some makers swap green and blue.](pinout)

Either the cathodes or the anodes can be joined. That decides whether a colour lights when its microcontroller pin is high (at the supply voltage) or low (at ground).

| Common | Goes to | Lights when |
| --- | --- | --- |
| Cathode | Ground | Pin is high |
| Anode | Positive | Pin is low |

The two kinds look identical. To find out which you have, connect the longest leg to ground, then connect any other leg to 5 V through a 1 kΩ resistor. If it lights, you have a **common cathode**. If it only lights with the two wires swapped, it is a **common anode**.

## Worked example: Three resistors

You want 15 mA for each colour from 5 V, which suits the pins of an Arduino Uno R3. Red needs 2 V, while green and blue need 3.2 V. Treat them as three separate LEDs.

~~~
Red: (5 V − 2 V) ÷ 0.015 A = 200 Ω
Green and blue, one each: (5 V − 3.2 V) ÷ 0.015 A = 120 Ω
Current with all three lit: 3 × 15 mA = 45 mA
~~~

![Common cathode: the three colours share the path to ground. The disc shows their mix, a dimmed white.](common-cathode)

A common-anode LED takes exactly the same resistors. Only the wiring changes.

![Common anode: the three colours share the positive supply.](common-anode)

[Set the blue current to 0 and watch the mix turn yellow.](try-it)

> ### One resistor on the common leg
>
> Each colour works on its own, so all seems well. Then you ask for white and get red. The red chip holds the voltage down to about 2 V, which is too little for green and blue. Put a resistor on each of the three colour legs, and none on the common pin.

## Mixing any colour

The resistors set each colour’s full brightness. For the shades in between, a microcontroller switches each pin on and off hundreds of times a second, too fast to see. The longer it stays on, the brighter that colour looks. This is **pulse-width modulation**, or PWM.

On an Arduino, analogWrite does it with a number from 0 to 255. Try 255 for red, 60 for green and 0 for blue to get orange. With a common anode the numbers work backwards, so subtract each one from 255.

PWM does not replace the resistors. During every pulse, the full current flows.

## Getting a good white

Equal currents rarely make a clean white, because the green chip usually looks much the brightest. Turn green down first, in code or with a larger resistor, and then adjust blue.

If you see three spots of colour instead of one, you have a clear LED. Choose a diffused one, or put a scrap of tracing paper over it.
`;

export const RGB_LEDS: Lesson = {
  id: 8,
  title: 'RGB LEDs',
  summary: 'Three colours, four legs',
  cover: { kind: 'circuit', example },
  markdown,
  example,
  figures: {
    'color-mixes': { kind: 'colorMixes' },
    pinout: { kind: 'rgbPinout' },
    'common-cathode': { kind: 'circuit', example },
    'common-anode': { kind: 'circuit', example: deriveExample(example, { ledRef: '5mm-rgb-common-anode' }) },
  },
  question: {
    prompt:
      'On a common-anode LED, you set the red pin high and the green and blue pins low. What do you see?',
    options: ['Red', 'Nothing', 'Cyan'],
    answerIndex: 2,
    explanation:
      'The common anode is already at the positive supply, so a colour lights when its pin is low. Red is off. Green and blue are on, and together they make cyan.',
  },
};
