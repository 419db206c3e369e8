import { buildStripCurrentBar } from '../figureBars';
import { deriveExample } from '../lessonExample';
import type { Lesson, LessonExample } from '../lessonTypes';

const example: LessonExample = {
  type: 'matrix',
  params: { ledRef: '3528-white', vs: '12', vf: '3', ifMa: '20', n: '3', m: '20', eSeries: 'E24' },
};

const markdown = `
Look closely at a 12 V strip and you will spot an old friend. The tiny black blocks between the LEDs are resistors. Every three LEDs and their resistor form a string, called a **segment**, and all the segments are in parallel. It is the matrix from lesson\u00A07, sold by the metre.

![Three segments of a white 12 V strip.](segment-circuit)

So a strip needs **no extra resistor**. Cut it only at the marked copper pads, and connect it to a regulated supply of the voltage printed on it. Your job is to make sure that supply can deliver enough current.

## Worked example: A five-metre reel

A common white strip has 60 LEDs per metre, which makes 20 segments. Say each LED needs 3 V and the resistors are marked 151, for 150 Ω.

~~~
One segment: (12 V − 3 × 3 V) ÷ 150 Ω = 20 mA
One metre: 20 × 20 mA = 400 mA
Five metres: 5 × 400 mA = 2 A
Add 20% spare and round up: 2 A × 1.2 = 2.4 A → 3 A
~~~

Buy a 12 V, 3 A supply, which may be labelled 36 W. More amps do no harm, because the strip takes only what it needs. More volts do: on a car’s 14.4 V, the same sum gives 36 mA for each segment.

[One metre is 20 strings. Double them and watch the total current.](try-it)

Brighter strips, with the larger 5050 LEDs, draw up to three times as much. Stick them to an aluminium channel to keep them cool, and never leave any strip lit on its reel.

## Addressable strips

On a **WS2812** strip, also sold as NeoPixel, every LED is an RGB pixel with its own control chip. The chip sets the current, so there is no resistor to calculate. These strips run on **5 V**, and 12 V destroys them.

Allow 20 mA for each colour, or 60 mA for a pixel at full white. With 60 pixels per metre, that is 3.6 A for one metre and 18 A for a five-metre reel.

![Current for one metre of 60 LEDs at full brightness.](current-bars)

Wire one up with the power off:

1. Join the grounds of the strip, the supply and the controller.
2. Put a 1000\u00A0µF capacitor, rated 6.3 V or more, across the strip’s power pads, with its striped side to ground. It softens the surge at switch-on.
3. Connect your data pin to DIN through about 330 Ω, which protects the first pixel. The arrows on the strip point away from that end.
4. With a 3.3 V board, add a level shifter to raise the data signal to 5 V.

> ### Powering the strip from the board
>
> A standard USB port gives 500 mA, enough for just 8 pixels at full white. A dim rainbow may work, and then the first white flash resets the board or overheats it. Give the strip a 5 V supply of its own.

## Long runs fade

The strip’s thin copper has resistance too, so the far end gets less voltage. White strips grow dimmer along their length. WS2812 pixels drift from white towards orange, because blue and green run short of voltage before red does.

The cure is to feed in power at more than one point. Feed a 12 V run longer than 5 m from both ends, and a WS2812 strip every metre or two. Use wire thick enough for the current, with a fuse close to the supply.

Open any strip in the **Library** and enter your length to see the supply it needs.
`;

export const LED_STRIPS: Lesson = {
  id: 10,
  title: 'LED strips',
  summary: 'Sizing the supply',
  cover: { kind: 'leds', ledIds: ['12v-strip-3528-warm-white', 'ws2812-strip-60'] },
  markdown,
  example,
  figures: {
    'segment-circuit': { kind: 'circuit', example: deriveExample(example, { m: '3' }) },
    'current-bars': {
      kind: 'bars',
      bars: [
        buildStripCurrentBar('12 V, common white', '12v-strip-3528-warm-white', 20),
        buildStripCurrentBar('12 V, 5050 LEDs', '12v-strip-5050-cool-white', 20),
        buildStripCurrentBar('5 V, WS2812', 'ws2812-strip-60', 60),
      ],
    },
  },
  question: {
    prompt: 'Which supply suits a WS2812 strip of 50 pixels that will show full white?',
    options: ['5 V, 1 A', '5 V, 4 A', '12 V, 4 A'],
    answerIndex: 1,
    explanation:
      'The strip can draw 50 × 60 mA = 3 A, and 20% spare makes 3.6 A. The 1 A supply would sag or shut down, and 12 V would destroy the pixels.',
  },
};
