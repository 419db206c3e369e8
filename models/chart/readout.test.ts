import { getCatalogPart } from '@/models/led/catalog';

import { buildCurrentVoltageSpec } from './buildCurrentVoltageSpec';
import { buildPowerCurrentSpec } from './buildPowerCurrentSpec';
import { buildResistanceSupplySpec } from './buildResistanceSupplySpec';
import { buildReadout, describeReadout } from './readout';

const SUPPLY_RANGE = { min: 1, max: 12 };
const readValues = (spec, x) => describeReadout(buildReadout(spec, x));

describe('readout', () => {
  it('gives the exact and the standard resistance', () => {
    const spec = buildResistanceSupplySpec(getCatalogPart('5mm-blue'), SUPPLY_RANGE, 'E12');

    expect(readValues(spec, 9)).toBe('9 V. Exact: 290 Ω. E12: 330 Ω');
  });

  it('gives both powers and the rating', () => {
    const spec = buildPowerCurrentSpec(getCatalogPart('5mm-red'), 5, 'E24');

    expect(readValues(spec, 0.02)).toBe('20 mA. LED: 40 mW. Resistor: 60 mW. Use a 1/8 W resistor');
  });

  it('gives a row for each channel, with no value where the supply is too low', () => {
    const spec = buildResistanceSupplySpec(getCatalogPart('5050-rgb'), SUPPLY_RANGE, 'E24');

    expect(buildReadout(spec, 3)).toEqual({
      title: '3 V',
      rowNames: ['Red', 'Green', 'Blue'],
      columns: [
        { name: 'Exact', values: ['50 Ω', '—', '—'] },
        { name: 'E24', values: ['51 Ω', '—', '—'] },
      ],
      advice: 'Supply too low',
    });
  });

  it('gives a lower bound past the end of a channel’s curve', () => {
    const spec = buildCurrentVoltageSpec([getCatalogPart('5050-rgb')]);

    expect(readValues(spec, 3.2)).toBe('3.2 V. Red: over 2 A. Green: 20 mA. Blue: 20 mA');
  });
});
