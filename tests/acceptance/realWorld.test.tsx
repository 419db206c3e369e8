import { screen } from '@testing-library/react-native';

import { CIRCUIT_ROUTES } from '@/constants/circuitTypes';
import { enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';

const getCurrentField = () => screen.getByTestId('forward-current-input');

async function selectPreset(name) {
  await pressButton('Supply presets');
  await pressButton(name);
}

describe('supply presets', () => {
  it('gives 240 Ω for three 3.2 V LEDs in a car', async () => {
    await renderApp('/calculator/series?vf=3.2&ifMa=20&n=3');
    await selectPreset(/^Car/);

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('240 Ω');
  });

  it('gives 51 Ω for a 3.2 V LED on a Li-ion cell', async () => {
    await renderApp('/calculator/single?vf=3.2&ifMa=20');
    await selectPreset(/^Li-ion/);

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('51 Ω');
  });

  it('sets 8 mA and gives 390 Ω for "5 mm red" on an Uno R4 pin', async () => {
    await renderApp('/calculator/single?ledRef=5mm-red');
    await selectPreset(/^Arduino Uno R4/);

    expect(getCurrentField()).toHaveDisplayValue('8');
    expect(screen.getByText(/current is set to 8 mA/)).toBeOnTheScreen();
    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('390 Ω');
  });

  it('restores the typical current with a stronger preset', async () => {
    await renderApp('/calculator/single?supplyPreset=uno-r4-pin');
    await selectPreset(/^USB/);

    expect(getCurrentField()).toHaveDisplayValue('20');
  });

  it('keeps a typed current and warns that it exceeds the limit', async () => {
    await renderApp('/calculator/single');
    await enterText('forward-current-input', '15');
    await selectPreset(/^Arduino Uno R4/);

    expect(screen.getByTestId('warning-notice')).toHaveTextContent(
      /15 mA exceeds its 8 mA limit.*transistor/,
    );
  });

  it('clears the preset when a voltage is typed', async () => {
    await renderApp('/calculator/single?supplyPreset=car');
    await enterText('supply-voltage-input', '12');

    expect(screen.queryByText('Car, engine running')).toBeNull();
  });

  it('estimates the run time of a battery', async () => {
    await renderApp('/calculator/single?supplyPreset=battery-9v');

    expect(screen.getByTestId('run-time')).toHaveTextContent('About 26 hours');
  });
});

describe('the real-world check', () => {
  it('explains why a blue LED set to 2 mA draws 2.48 mA', async () => {
    await renderApp('/calculator/single?ledRef=5mm-blue&vs=5&ifMa=2');

    expect(screen.getByTestId('expected-current')).toHaveTextContent('2.48 mA');
    expect(screen.getByText(/drops only 2.74 V/)).toBeOnTheScreen();
  });

  it('applies the Vf at the entered current in one tap', async () => {
    await renderApp('/calculator/single?ledRef=5mm-blue&vs=3&ifMa=2');
    await pressButton('Use 2.69 V');

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('160 Ω');
  });

  it('tries a remedy that is within limits in one tap', async () => {
    await renderApp('/calculator/series?ledRef=5mm-blue&supplyPreset=adapter-12v');
    await pressButton('Try 150 Ω');

    expect(screen.getByText('Within limits')).toBeOnTheScreen();
  });

  it('says when only the expected current exceeds the limit of a pin', async () => {
    await renderApp('/calculator/single?ledRef=3mm-white&supplyPreset=microbit-pin');

    expect(screen.getByTestId('real-world-check')).toHaveTextContent(/over this pin’s 5 mA limit/);
  });

  it('shows an expected current for each RGB channel', async () => {
    await renderApp('/calculator/rgb');

    expect(screen.getAllByTestId('expected-current')).toHaveLength(3);
  });

  it.each([
    ...Object.values(CIRCUIT_ROUTES),
    '/calculator/series?ledRef=5mm-blue&n=3&supplyPreset=adapter-12v',
  ])('shows no amber for %s', async (url) => {
    await renderApp(url);

    expect(screen.getByTestId('real-world-check')).toBeOnTheScreen();
    expect(screen.queryAllByRole('alert')).toEqual([]);
  });
});

describe('other resistors', () => {
  it('shows a neighbouring value without changing the result', async () => {
    await renderApp('/calculator/single');
    await pressButton('160 Ω gives 18.8 mA');

    expect(screen.getByTestId('tried-resistor-power')).toHaveTextContent('56.3 mW');
    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('150 Ω');
  });

  it('shows the current of a typed value', async () => {
    await renderApp('/calculator/single');
    await pressButton('Try a value');
    await enterText('tried-resistance-input', '1k5');

    expect(screen.getByTestId('tried-actual-current')).toHaveTextContent('2 mA');
  });

  it('warns when a tried shared resistor exceeds the maximum LED current', async () => {
    await renderApp('/calculator/parallel?parallelMode=shared&ledRef=5mm-red');
    await pressButton('Try a value');
    await enterText('tried-resistance-input', '10');

    expect(screen.getByText(/^75 mA exceeds this LED’s 30 mA maximum/)).toBeOnTheScreen();
  });

  it('warns when a tried value overloads the pin', async () => {
    await renderApp('/calculator/single?supplyPreset=uno-r4-pin');
    await pressButton('Try a value');
    await enterText('tried-resistance-input', '220');

    expect(screen.getByText('Too much current for this pin')).toBeOnTheScreen();
  });
});
