import { STANDARD_OHMS } from '@/models/resistor/standardValues';

import { DECADES, filterByDecade } from './decades';

describe('filterByDecade', () => {
  it('assigns every E24 value to exactly one decade', () => {
    expect(DECADES.flatMap((decade) => filterByDecade(STANDARD_OHMS.E24, decade))).toEqual(STANDARD_OHMS.E24);
  });
});
