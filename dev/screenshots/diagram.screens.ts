import { captureState } from './captureState';

const options = { elementTestId: 'circuit-diagram' };

for (const count of [1, 2, 5, 50]) {
  captureState(`diagram-series-${count}`, `/calculator/series?vs=60&vf=1.1&n=${count}`, options);
  captureState(`diagram-parallel-${count}`, `/calculator/parallel?m=${count}`, options);
  captureState(`diagram-shared-${count}`, `/calculator/parallel?m=${count}&parallelMode=shared`, options);
  captureState(`diagram-matrix-${count}`, `/calculator/matrix?vs=60&vf=1.1&n=${count}&m=${count}`, options);
}
captureState('diagram-single', '/calculator/single', options);
captureState('diagram-common-cathode', '/calculator/rgb', options);
captureState('diagram-common-anode', '/calculator/rgb?rgbConfig=commonAnode', options);
captureState('diagram-ultraviolet', '/calculator/single?ledRef=5mm-ultraviolet-395', options);
captureState('diagram-reduce-motion', '/calculator/matrix', {
  ...options,
  prepare: (page) => page.emulateMedia({ reducedMotion: 'reduce' }),
});
