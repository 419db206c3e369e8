import { render, screen } from '@testing-library/react-native';

import { buildCurrentVoltageSpec } from '@/models/chart/buildCurrentVoltageSpec';
import { getCatalogPart } from '@/models/led/catalog';

import { StaticChart } from './StaticChart';

function renderChart(partIds) {
  render(
    <StaticChart spec={buildCurrentVoltageSpec(partIds.map(getCatalogPart))} width={358} height={240} />,
  );
}

describe('StaticChart', () => {
  it('is one image whose label gives the typical and maximum points', () => {
    renderChart(['5mm-red']);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Graph of current against forward voltage. 5 mm red passes 20 mA at 2 V and its maximum of 30 mA at 2.04 V.',
    );
  });

  it('draws its axes without a layout event', () => {
    renderChart(['5mm-red']);

    const labels = screen.getAllByTestId('x-tick-label').map(({ props }) => props.children);
    expect(labels).toEqual(['0', '0.5', '1', '1.5', '2', '2.5']);
  });

  it('names each of several LEDs in the legend', () => {
    renderChart(['5mm-red', '5mm-blue']);

    expect(screen.getByTestId('chart-header')).toHaveTextContent(/5 mm red5 mm blue$/);
  });
});
