/** The materials of the LED package drawings. */
export const PACKAGE_COLORS = {
  highlight: '#FFFFFF',
  shadow: '#000000',
  whitePlastic: '#ECEFEE',
  plasticEdge: '#BCC4C3',
  blackPlastic: '#1C2221',
  blackPlasticEdge: '#55625E',
  aluminum: '#C3CACC',
  tin: '#A9B0B3',
  gold: '#D8B15C',
  copper: '#C98249',
  substrate: '#D9DCCB',
} as const;

/** The ends of the datasheet's wavelength and colour temperature scales. */
export const SCALE_END_COLORS = { ultraviolet: '#3B2A66', infrared: '#4A1D22', coolest: '#A9CBFF' } as const;
