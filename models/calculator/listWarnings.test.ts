import { evaluateExample } from './evaluateExample';
import { listWarnings } from './listWarnings';

it.each([
  ['single', { ledRef: '5mm-red', ifMa: '30' }, []],
  ['single', { ledRef: '5mm-red', ifMa: '30.1' }, ['Over-current']],
  ['single', { ifMa: '100' }, []],
  ['single', { vs: '3.3', vf: '3' }, ['Low headroom']],
  ['parallel', { supplyPreset: 'usb', ifMa: '20', m: '26' }, ['Too much current for this supply']],
  ['rgb', { supplyPreset: 'uno-r3-pin' }, []],
  ['rgb', { ledRef: '5mm-rgb-common-anode' }, []],
  ['rgb', { ledRef: '5mm-rgb-common-anode', rgbConfig: 'commonCathode' }, ['This LED has a common anode']],
  ['rgb', { vs: '3.3' }, ['Low headroom: green', 'Low headroom: blue']],
])('warns about %s with %j: %j', (type, params, expectedTitles) => {
  expect(listWarnings(evaluateExample(type, params)).map(({ title }) => title)).toEqual(expectedTitles);
});
