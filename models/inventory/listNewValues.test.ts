import range from 'lodash/range';

import { listNewValues } from './listNewValues';

describe('listNewValues', () => {
  it('omits owned and repeated values', () => {
    expect(listNewValues([100], [100, 180, 180]).value).toEqual([180]);
  });

  it('accepts the 300th value', () => {
    expect(listNewValues(range(1, 300), [1000]).isValid).toBe(true);
  });

  it('says how many values exceed the limit', () => {
    expect(listNewValues(range(1, 300), [1000, 2000, 3000]).message).toMatch(/up to 300 values. Remove 2,/);
  });
});
