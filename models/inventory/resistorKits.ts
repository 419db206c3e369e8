import { STANDARD_OHMS } from '@/models/resistor/standardValues';

interface ResistorKit {
  name: string;
  description: string;
  valuesOhms: readonly number[];
}

export const RESISTOR_KITS: readonly ResistorKit[] = [
  {
    name: 'Starter kit',
    description: '10 Ω to 1 MΩ, as in many Arduino kits',
    valuesOhms: [10, 100, 220, 330, 1000, 2000, 5100, 10_000, 100_000, 1_000_000],
  },
  {
    name: 'Hobby assortment',
    description: '10 Ω to 1 MΩ, a typical mixed bag',
    valuesOhms: [
      10, 22, 47, 100, 150, 200, 220, 270, 330, 470, 510, 680, 1000, 2000, 2200, 3300, 4700, 5100, 6800,
      10_000, 20_000, 47_000, 51_000, 68_000, 100_000, 220_000, 300_000, 470_000, 680_000, 1_000_000,
    ],
  },
  { name: 'Full E12 set', description: '1 Ω to 10 MΩ, 12 per decade', valuesOhms: STANDARD_OHMS.E12 },
  { name: 'Full E24 set', description: '1 Ω to 10 MΩ, 24 per decade', valuesOhms: STANDARD_OHMS.E24 },
];
