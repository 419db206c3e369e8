import { buildPowerBar } from '../figureBars';
import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '5mm-red', supplyPreset: 'car', ifMa: '20', eSeries: 'E24' },
};

const markdown = `
A resistor can have exactly the right number of ohms and still burn out. All the energy it keeps from the LED turns into heat, and a small resistor can only shed so much.

That heat is measured as **power**, in watts (W) or milliwatts (mW). To find it, multiply the voltage across the resistor by the current through it. Volts times milliamps gives milliwatts. For the red LED on 5 V in the last lesson, the heat is too little to worry about:

~~~
3 V × 20 mA = 60 mW
~~~

Raise the supply and things change. The LED still takes only 2 V, so every extra volt lands on the resistor.

## Every resistor has a rating

The **power rating** is the most heat a resistor can handle continuously. The colour bands do not show it, but size is a good clue. Most starter kits contain 1/4 W resistors, which are good for 250 mW.

![Typical body lengths, enlarged. Miniature types are smaller, so check the packet.](resistor-sizes)

At its full rating, a resistor can be too hot to touch. The rating also assumes open air, not a sealed box in the sun. So choose a rating of **at least twice** the heat you expect, as Ohmlight does. A higher rating is always fine, and does not change the current.

## Worked example: A light in a car

You want a red LED on the dashboard, at 20 mA. A car battery is called 12 V, but with the engine running it charges at about **14.4 V**. That is the voltage to design for.

~~~
Resistor: (14.4 V − 2 V) ÷ 0.02 A = 620 Ω
Heat in the resistor: 12.4 V × 20 mA = 248 mW
Double it and round up: 2 × 248 mW = 496 mW → 1/2 W
~~~

![The resistor takes 12.4 V of the car’s 14.4 V.](car-circuit)

A 1/4 W resistor would sit right at its limit, behind a hot dashboard. Buy the 1/2 W one. Put a fuse close to where you take the power, too, because a car battery can set a shorted wire alight.

[Lower the current to 5 mA and watch the rating fall.](try-it)

> ### Designing for 12 V in a car
>
> For 12 V you would choose 510 Ω and expect 196 mW. Start the engine and the current climbs to 24.3 mA, and the heat to 301 mW. That is over 50% more heat from 20% more voltage, and too much for a 1/4 W resistor.

## Three ways to run cooler

In our example the LED gets just 40 mW. The resistor wastes more than six times that.

- **Use less current.** Aim for 5 mA and the resistor becomes 2.7 kΩ, with only 56.9 mW to shed.
- **Use a lower supply**, if you have one. It leaves less voltage to get rid of.
- **Put more LEDs in series.** The spare voltage then makes light instead of heat. Lesson\u00A06 shows how.

![Where the power goes. Each red block is an LED, and the rest heats the resistor.](power-bars)

If a resistor turns brown or smells hot, switch off and let it cool before you touch it. Then replace it with one of a higher rating.
`;

export const POWER_AND_HEAT: Lesson = {
  id: 4,
  title: 'Power and heat',
  summary: 'Pick the right wattage',
  cover: { kind: 'circuit', example },
  markdown,
  example,
  figures: {
    'resistor-sizes': { kind: 'resistorSizes', ohms: 620 },
    'car-circuit': { kind: 'circuit', example },
    'power-bars': {
      kind: 'bars',
      bars: [
        buildPowerBar('Our example', example),
        buildPowerBar('Only 5 mA', deriveExample(example, { ifMa: '5' })),
        buildPowerBar('A 5 V supply', deriveExample(example, { supplyPreset: 'usb' })),
        buildPowerBar('Four in series', { type: 'series', params: { ...example.params, n: '4' } }),
      ],
    },
  },
  question: {
    prompt: 'The voltage across a resistor doubles. What happens to the heat it makes?',
    options: ['It doubles', 'It goes up four times', 'It stays the same'],
    answerIndex: 1,
    explanation:
      'Twice the voltage also pushes twice the current. Power is the two multiplied together, so the heat goes up four times. That is why a small rise in the supply matters so much.',
  },
};
