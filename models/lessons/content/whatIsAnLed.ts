import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'single',
  params: { ledRef: '5mm-red', vs: '5', ifMa: '10', eSeries: 'E12' },
};

const markdown = `
LED stands for **light-emitting diode**. Look into a clear one and you will see a tiny metal cup. In it sits a chip about the size of a grain of salt. Pass a current through that chip and it glows. The plastic is only there to protect it and shape the beam.

![Some have legs, and surface-mount (SMD) ones are soldered flat. They all follow the same rules.](packages)

## Three words you will need

- **Voltage**, in volts (V), is the push from your battery or supply.
- **Current**, in amps (A), is the flow that results. Small LEDs need so little that we count in milliamps (mA), or thousandths of an amp.
- **Resistance**, in ohms (Ω), is how strongly a part holds that flow back. A thousand ohms is written 1 kΩ.

## It only works one way round

A diode is a one-way valve for current. Current goes in at the **anode** and comes out at the **cathode**, so the anode must face the positive side of your supply.

On a new LED, the long leg is the anode. If the legs have been trimmed, look for a flat edge on the rim. It marks the cathode.

![The real part and its circuit symbol. The triangle points the way the current flows.](polarity)

Put an LED in backwards and it stays dark. At 5 V or less that rarely does any harm, so turn it round and try again.

## It cannot limit its own current

A torch bulb takes only the current it needs. An LED has no such self-control. Give it a little more voltage than it needs and the current soars, until the chip overheats.

The cure is a **resistor** in the same loop. The LED takes the voltage it needs, the resistor takes the rest, and the resistor’s value sets the current. More ohms means less current and a dimmer LED.

## Worked example: Your first circuit

Take a red LED and a 5 V supply, such as the 5 V pin of an Arduino. The LED needs about 2 V, and 10 mA (0.01 A) will light it well.

~~~
Voltage left for the resistor: 5 V − 2 V = 3 V
Divide by the current: 3 V ÷ 0.01 A = 300 Ω
Round up to a starter-kit value: 300 Ω → 330 Ω
~~~

Now build it, with the power off:

1. Connect 5 V to either end of the 330 Ω resistor.
2. Connect the resistor’s other end to the LED’s long leg.
3. Connect the short leg to ground, marked GND or −, and switch on.

![The same 9.09 mA flows through every part of the loop.](first-circuit)

[Change the LED current and watch the resistor follow.](try-it)

> ### Testing an LED straight across a battery
>
> On a 9 V battery you get one brief flash and a dead LED. People get away with it on a coin cell because the cell has enough resistance inside to hold the current back. Bigger batteries do not, so fit the resistor even for a quick test.
`;

export const WHAT_IS_AN_LED: Lesson = {
  id: 1,
  title: 'What is an LED?',
  summary: 'Light your first one',
  cover: { kind: 'leds', ledIds: ['5mm-red', '5mm-true-green', '5mm-blue'] },
  markdown,
  example,
  figures: {
    packages: {
      kind: 'leds',
      items: [
        { ledId: '5mm-red', title: '5 mm', detail: 'Breadboards' },
        { ledId: '0805-blue', title: 'SMD', detail: 'Circuit boards' },
        { ledId: '1w-warm-white', title: '1 W star', detail: 'Lamps' },
      ],
    },
    polarity: { kind: 'polarity' },
    'first-circuit': { kind: 'circuit', example },
  },
  question: {
    prompt:
      'You move the resistor to the other side of the LED, between the short leg and ground. What happens?',
    options: ['The LED burns out', 'The LED gets dimmer', 'Nothing changes'],
    answerIndex: 2,
    explanation:
      'There is only one loop, so the same current flows through every part of it. The resistor limits that current wherever it sits.',
  },
};
