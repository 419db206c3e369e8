import { tapButton } from '@/tests/e2e/pageHelpers';

import { captureState, scrollToTop } from './captureState';

const scrollToTestId = (testId) => (page) => scrollToTop(page.getByTestId(testId).first());
const scrollToDiagram = { prepare: scrollToTestId('circuit-diagram') };
const scrollToCheck = { prepare: scrollToTestId('real-world-check') };

captureState('hub', '/', { isMain: true });
captureState('hub-tools', '/', { prepare: (page) => scrollToTop(page.getByText('Tools')) });

captureState('calculator-no-led', '/calculator/single');
captureState('calculator-single', '/calculator/single?ledRef=5mm-red', { isMain: true });
captureState('calculator-series', '/calculator/series?ledRef=5mm-amber');
captureState('calculator-parallel', '/calculator/parallel?ledRef=5mm-true-green');
captureState('calculator-matrix', '/calculator/matrix?ledRef=5mm-blue', { isMain: true });
captureState('calculator-rgb', '/calculator/rgb?ledRef=5mm-rgb-common-cathode', {
  isMain: true,
  prepare: async (page) => {
    await page.getByTestId('green-current-input').fill('10');
    await page.getByTestId('blue-current-input').fill('0');
  },
});
captureState('calculator-rgb-results', '/calculator/rgb?rgbConfig=commonAnode', scrollToDiagram);
captureState('calculator-rgb-details', '/calculator/rgb', {
  prepare: (page) => scrollToTop(page.getByText('Show details for')),
});
captureState('calculator-rgb-supply-too-low', '/calculator/rgb?vs=3');
captureState('calculator-bands', '/calculator/single?ledRef=5mm-red&supplyPreset=usb', {
  prepare: scrollToTestId('four-band-code'),
});
captureState('calculator-working', '/calculator/matrix', {
  prepare: async (page) => {
    await page.getByText('Show the working').tap();
    await scrollToTop(page.getByText('Show the working'));
  },
});

captureState('calculator-empty-field', '/calculator/single', {
  prepare: (page) => page.getByTestId('supply-voltage-input').fill(''),
});
captureState('calculator-out-of-range', '/calculator/single?ifMa=0.02');
captureState('calculator-supply-too-low', '/calculator/series?ledRef=5mm-red&vs=5&n=3');
captureState('calculator-voltage-suggestion', '/calculator/single?ledRef=5mm-blue&vs=3&ifMa=2');
captureState('calculator-driver-required', '/calculator/single?vs=3.7&vf=2.9&ifMa=1500');
captureState('calculator-above-5w', '/calculator/single?vs=12&vf=3.2&ifMa=350');
captureState('calculator-over-current', '/calculator/single?ledRef=5mm-red&ifMa=50');
captureState('calculator-low-headroom', '/calculator/single?ledRef=5mm-blue&vs=3.3');
captureState('calculator-shared-resistor', '/calculator/parallel?parallelMode=shared');
captureState('calculator-link-error', '/calculator/single?eSeries=E48&ledRef=unknown');

captureState('supply-sheet', '/calculator/single', { prepare: (page) => tapButton(page, 'Supply presets') });
captureState('supply-pin', '/calculator/single?ledRef=5mm-red&supplyPreset=uno-r4-pin');
captureState('supply-over-limit', '/calculator/single?supplyPreset=uno-r4-pin&ifMa=20');
captureState(
  'check-little-margin',
  '/calculator/series?ledRef=5mm-blue&supplyPreset=adapter-12v',
  scrollToCheck,
);
captureState('check-over-limit', '/calculator/single?ledRef=5mm-red&supplyPreset=usb&ifMa=30', scrollToCheck);
captureState('check-battery', '/calculator/single?ledRef=5mm-blue&supplyPreset=aa-3&ifMa=2', scrollToCheck);
captureState(
  'check-rgb',
  '/calculator/rgb?ledRef=5mm-rgb-common-cathode&supplyPreset=esp32-pin',
  scrollToCheck,
);
captureState('try-empty', '/calculator/single', { prepare: (page) => tapButton(page, 'Try a value') });
captureState('try-neighbor', '/calculator/single?ledRef=5mm-red', {
  prepare: (page) => tapButton(page, '130 Ω gives 23.1 mA'),
});
captureState('try-error', '/calculator/single', {
  prepare: async (page) => {
    await tapButton(page, 'Try a value');
    await page.getByTestId('tried-resistance-input').fill('4,700');
  },
});

captureState('planner', '/planner?ledRef=5mm-amber', { isMain: true });
captureState('planner-alternatives', '/planner?vs=14.4&vf=3.2&ledCount=30', {
  prepare: (page) => scrollToTop(page.getByText('Use these resistors')),
});
captureState('planner-large', '/planner?vs=24&ledCount=2499');
captureState('planner-empty', '/planner', {
  prepare: (page) => page.getByTestId('led-count-input').fill(''),
});
captureState('planner-supply-too-low', '/planner?vs=1.5');
