import { evaluateExample } from './evaluateExample';

it.each([
  ['single', { supplyPreset: 'uno-r3-pin' }, '20'],
  ['parallel', { supplyPreset: 'uno-r3-pin', m: '3' }, '6.66'],
  ['parallel', { supplyPreset: 'cr2032', m: '50' }, '0.1'],
  ['array', { supplyPreset: 'cr2032', ledCount: '100' }, '0.1'],
  ['array', { supplyPreset: 'usb', ledCount: '100' }, '10'],
  ['single', { supplyPreset: 'uno-r4-pin', ifMa: '20' }, '20'],
])('sets the current of %s with %j to %s mA', (type, params, expectedText) => {
  expect(evaluateExample(type, params).form.texts.currentMa).toBe(expectedText);
});

it('gives each RGB channel the whole limit of a pin', () => {
  expect(evaluateExample('rgb', { supplyPreset: 'uno-r4-pin' }).form.texts.greenCurrentMa).toBe('8');
});

it('divides the limit of a battery among the RGB channels', () => {
  expect(evaluateExample('rgb', { supplyPreset: 'cr2032' }).form.texts.greenCurrentMa).toBe('1.66');
});
