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
