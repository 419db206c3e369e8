import { buildPowerBar } from '../figureBars';
import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '1w-warm-white', vs: '5', ifMa: '300', eSeries: 'E24' },
};

const markdown = `
An indicator only has to be seen. A high-power LED has to light a desk or a footpath, and it takes hundreds of milliamps to do it. The sums are the ones you already know. What changes is the heat.

![A COB is many chips on one board. The wattage is only a rough class, so always design from the current.](power-packages)

These LEDs are bright enough to hurt your eyes, so point them away before you switch on. They also need far more current than a microcontroller pin can give. Let the pin control a **logic-level MOSFET**, a transistor that can switch large currents.

## Worked example: A 1 W reading lamp

You have a 1 W warm white LED and a 5 V adapter. The LED needs 3.2 V and its limit is 350 mA. Aim for 300 mA to leave a margin.

~~~
Resistor: (5 V − 3.2 V) ÷ 0.3 A = 6 Ω
Next standard value: 6 Ω → 6.2 Ω
Actual current: 1.8 V ÷ 6.2 Ω = 290 mA
Heat in the resistor: 1.8 V × 0.29 A = 0.52 W
Double it and round up: 2 × 0.52 W = 1.04 W → 2 W
~~~

The 1/4 W resistor from a starter kit would scorch here. Buy a 2 W one and mount it with air around it.

![The familiar circuit, with a much smaller resistance and a much larger current.](lamp-circuit)

[Raise the supply to 12 V and see what the resistor has to take.](try-it)

## When to use a driver

A resistor is fine while the supply is only a volt or two above the LED’s voltage. Now try a 3 W LED at 700 mA on 12 V. The resistor is 13 Ω, and it burns 5.96 W to deliver 2.17 W to the LED. You have built a heater with a light on it.

![Where the power goes. The pale block is the LED’s share, and the rest heats the resistor.](power-bars)

A **constant-current driver** takes the resistor’s place. It adjusts its own voltage to hold the current steady, and the switching kind wastes very little. Choose one whose current is within the LED’s limit, and whose output voltage range includes the LED’s voltage.

Connect the LED before you power the driver. With nothing attached, its output can rise high enough to destroy an LED on contact.

## Getting the heat out

Even a good LED turns about half its power into heat, and a cheap one more. The star-shaped board only passes that heat along. Fix it to a metal **heat sink**, with a thin smear of thermal paste between the two.

Heat sinks are rated in °C/W: how many degrees they warm up for each watt. Lower is better. To be safe, count all the LED’s power as heat. Suppose the heat sink is 10\u00A0°C/W, and the LED and its star add as much again.

~~~
Rise for the 3 W LED: 2.2 W × 20 °C/W = 44 °C
Chip temperature in a warm room: 25 °C + 44 °C = 69 °C
~~~

That is comfortable. Most chips have a limit between 120 and 150\u00A0°C, and last far longer when kept well below it.

> ### Running it without a heat sink
>
> It works at first, which is the trap. As the chip heats up its forward voltage falls, so the resistor passes more current, which makes more heat. The LED fades early or fails. Fit the heat sink first, and check the current again after ten minutes.
`;

export const HIGH_POWER_LEDS: Lesson = {
  id: 9,
  title: 'High-power LEDs',
  summary: 'Drivers and heat sinks',
  cover: { kind: 'leds', ledIds: ['1w-red', '3w-warm-white', '1w-royal-blue'] },
  markdown,
  example,
  figures: {
    'power-packages': {
      kind: 'leds',
      items: [
        { ledId: '1w-warm-white', title: '1 W star', detail: '350 mA' },
        { ledId: '3w-cool-white', title: '3 W star', detail: '700 mA' },
        { ledId: 'cob-10w-cool-white', title: '10 W COB', detail: '900 mA' },
      ],
    },
    'lamp-circuit': { kind: 'circuit', example },
    'power-bars': {
      kind: 'bars',
      bars: [
        buildPowerBar('1 W LED on 5 V', example),
        buildPowerBar('3 W LED on 5 V', deriveExample(example, { ledRef: '3w-warm-white', ifMa: '700' })),
        buildPowerBar(
          '3 W LED on 12 V',
          deriveExample(example, { ledRef: '3w-warm-white', ifMa: '700', vs: '12' }),
        ),
      ],
    },
  },
  question: {
    prompt:
      'You have three 1 W white LEDs and a 350 mA driver with an output of 6 to 12 V. How do you connect them?',
    options: ['In series, with no resistor', 'In parallel, with no resistor', 'In series, with 120 Ω'],
    answerIndex: 0,
    explanation:
      'In series, each LED gets the full 350 mA, and together they need 9.6 V, which is inside the driver’s range. The driver sets the current, so there is nothing for a resistor to do.',
  },
};
