import { screen, within } from '@testing-library/react-native';

import { enterText, pressButton, renderApp, selectOption } from '@/tests/helpers/renderApp';

const getValue = (testId) => screen.getByTestId(testId);

async function enterInputs(supplyVolts, forwardVolts, currentMa) {
  await enterText('supply-voltage-input', supplyVolts);
  await enterText('forward-voltage-input', forwardVolts);
  await enterText('forward-current-input', currentMa);
}

describe('acceptance checks', () => {
  it('check 1: gives 150 Ω with both colour codes for 5 V, 2 V and 20 mA', async () => {
    await renderApp('/');
    await pressButton(/^Single/);
    await enterInputs('5', '2', '20');

    expect(getValue('exact-resistance')).toHaveTextContent('150 Ω');
    expect(getValue('snapped-resistance')).toHaveTextContent('150 Ω');
    expect(getValue('four-band-code')).toHaveTextContent(/Brown1Green5Brown×10Gold±5%$/);
    expect(getValue('five-band-code')).toHaveTextContent(/Brown1Green5Black0Black×1Brown±1%$/);
  });

  it('check 2: snaps 290 Ω to 330 Ω in E12', async () => {
    await renderApp('/calculator/single');
    await enterInputs('9', '3.2', '20');
    await selectOption('E12');

    expect(getValue('exact-resistance')).toHaveTextContent('290 Ω');
    expect(getValue('snapped-resistance')).toHaveTextContent('330 Ω');
    expect(getValue('actual-current')).toHaveTextContent('17.6 mA');
  });

  it('check 3: shows "Supply too low" and no result for three 2 V LEDs on 5 V', async () => {
    await renderApp('/calculator/series');
    await enterInputs('5', '2', '20');
    await enterText('series-count-input', '3');

    expect(screen.getByText('Supply too low for this many LEDs')).toBeOnTheScreen();
    expect(screen.getByText('3 LEDs need more than 6 V. At 5 V, 2 will fit.')).toBeOnTheScreen();
    expect(screen.queryByTestId('snapped-resistance')).toBeNull();
  });

  it('check 4: totals 80 mA for four LEDs with their own resistors', async () => {
    await renderApp('/calculator/parallel');
    await enterInputs('5', '2', '20');
    await enterText('parallel-count-input', '4');

    expect(getValue('total-current')).toHaveTextContent('80 mA');
  });

  it('check 4: gives 37.5 Ω and the unequal-sharing warning in shared mode', async () => {
    await renderApp('/calculator/parallel?vs=5&vf=2&ifMa=20&m=4');
    await selectOption('Shared');

    expect(getValue('exact-resistance')).toHaveTextContent('37.5 Ω');
    expect(screen.getByText('Current sharing is unequal')).toBeOnTheScreen();
  });

  it('check 6: removes blue from the preview and shows "—" when its current is 0', async () => {
    await renderApp('/calculator/rgb');
    await enterText('blue-current-input', '0');

    expect(getValue('circuit-diagram')).toHaveAccessibleName(/mixed colour #FFFF00/);
    expect(screen.getAllByTestId('snapped-resistance')[2]).toHaveTextContent('—');
  });
});

describe('results', () => {
  it('says how many resistors a matrix needs', async () => {
    await renderApp('/calculator/matrix');

    expect(screen.getByText('Use 4 resistors, one per string')).toBeOnTheScreen();
  });

  it('states the required power and recommends a driver above 5 W', async () => {
    await renderApp('/calculator/single?vs=12&vf=3.2&ifMa=350');

    expect(getValue('power-rating')).toHaveTextContent('Needs at least 5.8 W');
    expect(getValue('warning-notice')).toHaveTextContent(/constant-current driver/);
  });

  it('shows only the exact value and the driver message below 1 Ω', async () => {
    await renderApp('/calculator/single?vs=3.7&vf=2.9&ifMa=1500');

    expect(screen.getByText('Use a constant-current driver')).toBeOnTheScreen();
    expect(getValue('exact-resistance')).toHaveTextContent('533.3 mΩ');
    expect(screen.queryByTestId('four-band-code')).toBeNull();
    expect(getValue('save-button')).toBeDisabled();
  });

  it('keeps the red result when the supply is too low for green and blue', async () => {
    await renderApp('/calculator/rgb?vs=3');

    expect(screen.getAllByTestId('snapped-resistance')[0]).toHaveTextContent('51 Ω');
    expect(screen.getAllByText('Supply too low for this many LEDs')).toHaveLength(2);
  });

  it('shows the colour code of the selected RGB channel', async () => {
    await renderApp('/calculator/rgb');
    await selectOption('Green');

    expect(within(getValue('four-band-code')).getByRole('img')).toHaveAccessibleName(
      /white, brown, black, gold/,
    );
  });

  it('disables Save when all RGB channels are off', async () => {
    await renderApp('/calculator/rgb');
    for (const color of ['red', 'green', 'blue']) await enterText(`${color}-current-input`, '0');

    expect(getValue('save-button')).toBeDisabled();
  });

  it('expands the working with the entered numbers', async () => {
    await renderApp('/calculator/matrix');
    await pressButton(/Show the working/);

    expect(screen.getByText('12 V − 3 × 3.2 V = 2.4 V')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('accepts a decimal comma and a unit without rewriting the field', async () => {
    await renderApp('/calculator/single');
    await enterInputs(' 9 v', '3,2', '20ma');

    expect(getValue('exact-resistance')).toHaveTextContent('290 Ω');
    expect(getValue('forward-voltage-input')).toHaveDisplayValue('3,2');
  });

  it('removes the result when a field is emptied', async () => {
    await renderApp('/calculator/single');
    await enterText('supply-voltage-input', '');

    expect(screen.getByText('Fill in the supply voltage')).toBeOnTheScreen();
    expect(screen.queryByTestId('snapped-resistance')).toBeNull();
  });

  it('recalculates when a stepper is pressed', async () => {
    await renderApp('/calculator/series');
    await pressButton('Increase LEDs in series');

    expect(getValue('snapped-resistance')).toHaveTextContent('200 Ω');
  });

  it('keeps the inputs of a calculator after another one was used', async () => {
    await renderApp('/calculator/single');
    await enterText('supply-voltage-input', '9');
    await pressButton('Back');
    await pressButton(/^Series/);
    await enterText('supply-voltage-input', '24');
    await pressButton('Back');
    await pressButton(/^Single/);

    expect(getValue('supply-voltage-input')).toHaveDisplayValue('9');
  });
});
