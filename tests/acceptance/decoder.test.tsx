import { screen, within } from '@testing-library/react-native';

import { enterText, pressButton, pressElement, renderApp, selectOption } from '@/tests/helpers/renderApp';

const getValue = () => screen.getByTestId('decoded-value');
const getSwatches = () => within(screen.getByTestId('band-swatches'));

async function openDecoder(...optionNames) {
  await renderApp('/resistor-decoder');
  for (const name of optionNames) await selectOption(name);
}

describe('colour bands', () => {
  it('opens from the hub with an example, its tolerance and its range', async () => {
    await renderApp('/');
    await pressButton(/^Read a resistor/);

    expect(getValue()).toHaveTextContent('4.7 kΩ');
    expect(screen.getByTestId('decoded-caption')).toHaveTextContent('±5% · 4.465 kΩ to 4.935 kΩ');
  });

  it('reads four bands in four taps', async () => {
    await openDecoder(/^Brown/, /^Green/, /^Brown/, /^Silver/);

    expect(screen.getByLabelText('150 Ω, ±10% · 135 Ω to 165 Ω')).toBeOnTheScreen();
  });

  it('selects a band when it is tapped on the drawing', async () => {
    await openDecoder();
    await pressElement(screen.getAllByTestId('drawn-band', { includeHiddenElements: true })[2]);

    expect(screen.getByRole('button', { name: 'Multiplier band, Red, ×100' })).toBeSelected();
  });

  it.each([
    ['First digit', 'Brown Red Orange Yellow Green Blue Violet Grey White'],
    ['Second digit', 'Black Brown Red Orange Yellow Green Blue Violet Grey White'],
    ['Multiplier', 'Pink Silver Gold Black Brown Red Orange Yellow Green Blue Violet Grey White'],
    ['Tolerance', 'Silver Gold Red Brown Green Blue Violet Orange Yellow Grey'],
  ])('offers only the valid colours for %s', async (roleName, expectedNames) => {
    await openDecoder();
    await pressButton(new RegExp(`^${roleName} band`));

    const names = getSwatches()
      .getAllByText(/^[A-Z]/)
      .map(({ props }) => props.children);
    expect(names).toEqual(expectedNames.split(' '));
  });

  it('shows both readings of brown black black red brown', async () => {
    await openDecoder('5 bands', /^Brown/, /^Black/, /^Black/, /^Red/, /^Brown/);

    expect(getValue()).toHaveTextContent('10 kΩ');
    expect(screen.getByTestId('reverse-reading')).toHaveTextContent('120 Ω ±1%');
  });

  it('shows no reverse reading for a gold tolerance band', async () => {
    await openDecoder();

    expect(screen.queryByTestId('reverse-reading')).toBeNull();
  });

  it('swaps the two readings on Flip', async () => {
    await openDecoder('5 bands');
    await pressButton('Flip the resistor');

    expect(getValue()).toHaveTextContent('120 Ω');
    expect(screen.getByTestId('reverse-reading')).toHaveTextContent('10 kΩ ±1%');
  });

  it('keeps the chosen colours across other band counts and modes', async () => {
    await openDecoder(/^Red/, '5 bands', 'SMD code', 'Colour bands', '4 bands');

    expect(getValue()).toHaveTextContent('2.7 kΩ');
  });
});

describe('typed value', () => {
  it('shows the bands of a three-digit value without rounding it', async () => {
    await openDecoder('Value');
    await enterText('decoder-value-input', '4k75');

    expect(getValue()).toHaveTextContent('4.75 kΩ');
    expect(screen.getByTestId('five-band-code')).toHaveTextContent(/Yellow4Violet7Green5Brown×10Brown±1%$/);
  });

  it('shows no error for an empty field', async () => {
    await openDecoder('Value');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error and no bands for a value out of range', async () => {
    await openDecoder('Value');
    await enterText('decoder-value-input', '22M');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 1 Ω to 10 MΩ.');
    expect(screen.queryByTestId('four-band-code')).toBeNull();
  });
});

describe('SMD code', () => {
  it.each([
    ['66b', '4.75 kΩ'],
    ['10R', '10 Ω or 1.24 Ω'],
    ['000', '0 Ω'],
  ])('shows %s as %s', async (code, expectedText) => {
    await openDecoder('SMD code');
    await enterText('smd-code-input', code);

    expect(getValue()).toHaveTextContent(expectedText);
  });

  it('draws the chosen example on the chip', async () => {
    await openDecoder('SMD code');
    await pressButton('1002');

    expect(screen.getByRole('img', { name: 'Chip resistor marked 1002' })).toBeOnTheScreen();
  });

  it('shows no error for a partly typed code', async () => {
    await openDecoder('SMD code');
    await enterText('smd-code-input', '47');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains an invalid code', async () => {
    await openDecoder('SMD code');
    await enterText('smd-code-input', '97A');

    expect(screen.getByRole('alert')).toHaveTextContent(/a number from 01 to 96/);
  });
});
