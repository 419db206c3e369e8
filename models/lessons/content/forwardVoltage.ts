import { buildCurrentVoltageSpec } from '@/models/chart/buildCurrentVoltageSpec';
import { getCatalogPart } from '@/models/led/catalog';

import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '5mm-blue', vs: '5', ifMa: '10', eSeries: 'E24' },
};

const markdown = `
Put a meter across a lit red LED and it reads about 2 V, whether the supply is 5 V or 12 V. That is the LED’s **forward voltage**. Datasheets shorten it to Vf, and the calculators call it LED voltage.

## Colour sets the voltage

Blue light carries more energy than red, so it takes a harder push to make. White LEDs are blue ones under a yellow coating, which is why the two match. Green comes in two kinds: an older, yellowish one and a deeper “true green”. These figures are for 20 mA.

| 5 mm LED | Typical | Range |
| --- | --- | --- |
| Red | 2 V | 1.8–2.4 V |
| Yellow | 2.1 V | 1.9–2.5 V |
| Green | 2.2 V | 1.9–2.5 V |
| True green | 3.2 V | 2.8–3.6 V |
| Blue | 3.2 V | 2.8–3.6 V |
| White | 3.2 V | 2.8–3.6 V |

Notice the ranges. Even two LEDs from the same bag differ a little, and the voltage drops slightly as an LED warms up.

## A very steep curve

Raise the voltage slowly and for a long time nothing happens. Then the current shoots up. On the curve below, a red LED passes about 3 mA at 1.8 V and 20 mA at 2 V. By 2.1 V it is past its 30 mA limit.

![Blue starts later, but both curves end up almost vertical.](curves)

So you never try to give an LED exactly the right voltage. You give it more than it needs and let a resistor take the difference. That spare voltage is called **headroom**.

## Worked example: A blue LED

You want 10 mA through a blue LED on a 5 V supply. What if your LED turns out to need 3 V instead of 3.2 V?

~~~
Headroom: 5 V − 3.2 V = 1.8 V
Resistor for 10 mA: 1.8 V ÷ 0.01 A = 180 Ω
Current if the LED needs only 3 V: (5 V − 3 V) ÷ 180 Ω = 11.1 mA
~~~

You would never see the difference. With plenty of headroom, the resistor stays in charge.

![The LED’s 3.2 V and the resistor’s 1.8 V add up to the supply.](blue-circuit)

[Lower the supply to 3.3 V and see the warning appear.](try-it)

> ### A blue LED on a 3.3 V pin
>
> Many microcontroller boards give only 3.3 V. That leaves 0.1 V of headroom, and blue LEDs vary by more than that. The sum gives 10 Ω, but on an ESP32 pin the real current could be anywhere from about 2 mA to 23 mA. For a brightness you can count on, choose red or yellow. Or run the blue LED from 5 V, with a transistor as a switch for the pin to control.

## Backwards, and on AC

An LED blocks current in reverse, but most are rated for only 5 V that way round. Alternating current (AC), from a doorbell or model railway transformer, reverses many times a second, and 12 V AC peaks at about 17 V. The resistor is no help: with no current flowing, it takes no voltage.

Fit an ordinary diode, such as a 1N4148, across the LED and facing the opposite way. It carries the reverse current and leaves the LED with less than 1 V. Work out the resistor from the peak voltage.

This is for low-voltage AC only. **Never connect these circuits to the mains.**

![The diode’s striped end goes to the LED’s anode.](ac-protection)
`;

export const FORWARD_VOLTAGE: Lesson = {
  id: 2,
  title: 'Forward voltage',
  summary: 'Why colour matters',
  cover: { kind: 'circuit', example },
  markdown,
  example,
  figures: {
    curves: { kind: 'chart', chart: buildCurrentVoltageSpec(['5mm-red', '5mm-blue'].map(getCatalogPart)) },
    'blue-circuit': { kind: 'circuit', example },
    'ac-protection': { kind: 'acProtection' },
  },
  question: {
    prompt:
      'A red LED runs at 20 mA from 5 V through 150 Ω. You swap in a blue LED and keep the resistor. What does the current do?',
    options: ['It falls', 'It stays at 20 mA', 'It rises'],
    answerIndex: 0,
    explanation:
      'The blue LED takes 3.2 V, so the resistor is left with 1.8 V instead of 3 V. The current falls to about 1.8 V ÷ 150 Ω = 12 mA.',
  },
};
