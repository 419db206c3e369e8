import { fireEvent, screen, within } from '@testing-library/react-native';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import {
  layOutChart,
  panChart,
  pinchChart,
  readTickLabels,
  selectGraphType,
  tapChart,
} from '@/tests/helpers/chartGestures';
import { createCustomLedFixture, encodeItems, encodeSettings } from '@/tests/helpers/fixtures';
import { searchAndPressLed } from '@/tests/helpers/libraryHelpers';
import { advanceTime, enterText, openLink, openTab, pressButton, renderApp } from '@/tests/helpers/renderApp';

const DEFAULT_TICK_LABELS = { x: ['0', '0.5', '1', '1.5', '2', '2.5'], y: ['0', '10', '20', '30', '40'] };
// The position of 2 V and 20 mA in the default view.
const TYPICAL_POINT = { x: 270, y: 232 };

async function renderGraphs(url = '/graphs', storedValues = {}) {
  await renderApp(url, { storage: createMemoryStorage(storedValues) });
  await layOutChart();
}

async function performAccessibilityAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

function expectVisibleRanges(text) {
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
}

describe('gestures', () => {
  it('check 7: changes the axes on a pinch and a pan, and restores them on "Reset view"', async () => {
    await renderGraphs();
    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);

    await pinchChart(2);
    const zoomedLabels = readTickLabels();
    expect(zoomedLabels).not.toEqual(DEFAULT_TICK_LABELS);

    await panChart(-90, 120);
    expect(readTickLabels()).not.toEqual(zoomedLabels);

    await pressButton('Reset view');
    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);
  });

  it('zooms about the focal point', async () => {
    await renderGraphs();
    await pinchChart(3, { focalX: 348, focalY: 410 });

    expectVisibleRanges('Forward voltage 1.8 V to 2.7 V, Current 0 A to 15 mA');
  });

  it('moves the content with the finger', async () => {
    await renderGraphs();
    await panChart(-100, 80);

    expectVisibleRanges('Forward voltage 900 mV to 3.6 V, Current 9 mA to 54 mA');
  });

  it('ignores a pinch update after a finger lifts', async () => {
    await renderGraphs();
    await pinchChart(2, { numberOfPointers: 1 });

    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);
  });

  it.each([0, NaN])('ignores a pinch scale of %d', async (scale) => {
    await renderGraphs();
    await pinchChart(scale);

    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);
  });

  it('re-renders only the plot', async () => {
    await renderGraphs();
    await selectGraphType('R vs Vs');
    // A component that renders gives each of its children a new props object.
    const listElements = (root) => root.findAll(() => true);
    const previousProps = new Set(listElements(screen.root).map(({ props }) => props));

    await pinchChart(2);
    await panChart(-30, 30);
    await tapChart(200, 200);

    const plotElements = new Set(screen.getByTestId('chart').children.flatMap(listElements));
    const renderedElements = listElements(screen.root).filter(({ props }) => !previousProps.has(props));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(renderedElements.filter((element) => !plotElements.has(element)).map(({ type }) => type)).toEqual(
      [],
    );
  });
});

describe('crosshair', () => {
  it('reads the curve at the tapped point', async () => {
    await renderGraphs();
    await tapChart(TYPICAL_POINT.x, TYPICAL_POINT.y);

    expect(screen.getByTestId('chart-readout')).toHaveTextContent('2 V · 20 mA');
  });

  it('reads every series', async () => {
    await renderGraphs();
    await selectGraphType('Power vs I');
    await tapChart(181, 255);

    expect(screen.getByTestId('chart-readout')).toHaveTextContent(/^20 mALEDResistor40 mW60 mW/);
  });

  it('hides the readout while its point is out of view', async () => {
    await renderGraphs();
    await tapChart(TYPICAL_POINT.x, TYPICAL_POINT.y);
    await pinchChart(8, { focalX: 60, focalY: 400 });

    expect(screen.queryByTestId('chart-readout')).toBeNull();
  });

  it('is cleared by "Reset view"', async () => {
    await renderGraphs();
    await tapChart(TYPICAL_POINT.x, TYPICAL_POINT.y);
    await pressButton('Reset view');

    expect(screen.queryByTestId('chart-readout')).toBeNull();
  });

  it('moves an empty view back to the curve', async () => {
    await renderGraphs();
    await pinchChart(8, { focalX: 60, focalY: 60 });
    expect(screen.getByText('Tap to go back to the curve')).toBeOnTheScreen();

    await tapChart(200, 200);

    expect(screen.queryByText('Tap to go back to the curve')).toBeNull();
    expect(screen.getByTestId('chart-readout')).toBeOnTheScreen();
  });
});

describe('screen readers', () => {
  it('get a summary of the graph', async () => {
    await renderGraphs();

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/5 mm red passes 20 mA at 2 V/);
  });

  it('zoom in without losing the curve', async () => {
    await renderGraphs();
    for (let count = 0; count < 4; count += 1) await performAccessibilityAction('increment');

    expectVisibleRanges(/^Forward voltage 1\.8\d V to 2\.0\d V/);
  });

  it('zoom out', async () => {
    await renderGraphs();
    await performAccessibilityAction('decrement');

    expectVisibleRanges('Forward voltage 0 V to 4.86 V, Current 0 A to 81 mA');
  });
});

describe('parameters', () => {
  it('restores the default axes on a change of type', async () => {
    await renderGraphs();
    await pinchChart(3);
    await selectGraphType('R vs Vs');

    expectVisibleRanges(/^Supply voltage 1 V to 12 V/);
  });

  it('plots the entered supply range', async () => {
    await renderGraphs();
    await selectGraphType('R vs Vs');
    await enterText('graph-min-supply-input', '5');
    await enterText('graph-max-supply-input', '24');

    expectVisibleRanges(/^Supply voltage 5 V to 24 V/);
  });

  it('names the default E-series in the legend', async () => {
    await renderGraphs('/graphs', { settings: encodeSettings({ defaultESeries: 'E12' }) });
    await selectGraphType('R vs Vs');

    expect(within(screen.getByTestId('chart-header')).getByText('E12')).toBeOnTheScreen();
  });

  it('shows an inline error and an explained empty chart for an invalid supply', async () => {
    await renderGraphs();
    await selectGraphType('Power vs I');
    await enterText('graph-supply-input', '99');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0.5 to 60 V.');
    expect(screen.getByTestId('empty-chart')).toHaveTextContent(/Correct the supply above/);
  });

  it('says why a part has no I–V curve', async () => {
    await renderApp('/graphs?ledRef=5mm-flashing-red');

    expect(screen.getByTestId('empty-chart')).toHaveTextContent(/switches it on and off/);
  });
});

describe('the plotted LED', () => {
  it('changes through the picker, with its default axes', async () => {
    await renderGraphs();
    await pinchChart(3);
    await pressButton('Pick LED');
    await searchAndPressLed('5 mm blue');

    expectVisibleRanges(/^Forward voltage 0 V to 3\.9 V/);
  });

  it('changes through "View I–V graph" on a datasheet', async () => {
    await renderApp('/library/5mm-blue');
    await pressButton('View I–V graph');

    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^5 mm blue/);
  });

  it('returns to "5 mm red" when the custom LED is deleted', async () => {
    await renderGraphs('/graphs?ledRef=custom-1', { customLeds: encodeItems([createCustomLedFixture()]) });
    await pinchChart(3);
    await openLink('/library/custom-1');
    await pressButton('Delete LED');
    await pressButton('Delete');
    await openTab('Graphs');

    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^5 mm red/);
    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);
  });
});

describe('links', () => {
  it('switches to the I–V curve of the named part', async () => {
    await renderGraphs();
    await selectGraphType('Power vs I');
    await openTab('Library');
    await openLink('/graphs?ledRef=5mm-blue');

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/5 mm blue passes 20 mA at 3.2 V/);
  });

  it('resets the view when the same link is opened again', async () => {
    await renderGraphs('/graphs?ledRef=5mm-red');
    await pinchChart(3);
    await openTab('Library');
    await openLink('/graphs?ledRef=5mm-red');

    expect(readTickLabels()).toEqual(DEFAULT_TICK_LABELS);
  });

  it('does not apply the link again on a tab switch', async () => {
    await renderApp('/library');
    await openLink('/graphs?ledRef=5mm-red');
    await layOutChart();
    await selectGraphType('R vs Vs');
    await pinchChart(3);
    const zoomedLabels = readTickLabels();

    await openTab('Library');
    await openTab('Graphs');

    expect(readTickLabels()).toEqual(zoomedLabels);
  });

  it('plots a custom LED on a cold start', async () => {
    await renderGraphs('/graphs?ledRef=custom-1', { customLeds: encodeItems([createCustomLedFixture()]) });

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/Torch LED passes 350 mA at 3 V/);
  });

  it('plots the default part for an unknown ID', async () => {
    await renderGraphs('/graphs?ledRef=unknown');

    expect(screen.getByTestId('picked-led')).toHaveTextContent(/^5 mm red/);
  });
});
