import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { AD_STAND_INS } from '@/dev/standIns/adSlots';
import { advanceTime, enterText, pressButton, renderApp } from '@/tests/helpers/renderApp';

describe('the ad slot', () => {
  it('labels the house creative as an ad', async () => {
    await renderApp('/', { adSlot: AD_STAND_INS.house });

    expect(screen.getByRole('link', { name: /^Advertisement/ })).toHaveTextContent(/^Ad/);
  });

  it.each(['none', 'slow', 'failing'])('stays collapsed with the %s stand-in', async (name) => {
    await renderApp('/', { adSlot: AD_STAND_INS[name] });
    await advanceTime(6000);

    expect(screen.queryByTestId('ad-banner')).toBeNull();
  });
});

describe('with the keyboard open', () => {
  const setKeyboardVisible = (isVisible) =>
    useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  it.each([
    ['5', /150 Ω · 1\/8 W/],
    ['1', /Supply too low/],
  ])('the toolbar summarises the result for a %s V supply', async (supplyVolts, expectedText) => {
    await renderApp('/calculator/single');
    await enterText('supply-voltage-input', supplyVolts);

    expect(screen.getByTestId('keyboard-toolbar')).toHaveTextContent(expectedText);
  });

  it('Done dismisses the keyboard', async () => {
    await renderApp('/calculator/single');
    await pressButton('Done');

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });

  it('the tabs and the ad are hidden', async () => {
    await renderApp('/calculator/single', { adSlot: AD_STAND_INS.house });

    expect(screen.queryByRole(/^(tab|button)$/, { name: 'Saved' })).toBeNull();
    expect(screen.queryByTestId('ad-banner')).toBeNull();
  });
});

describe('announcements', () => {
  it.each([
    ['12', 'Result: 510 Ω · 1/2 W'],
    ['99', 'Check the supply voltage. Enter a value from 0.5 to 60 V.'],
  ])('speaks the outcome of a %s V supply', async (supplyVolts, expectedMessage) => {
    await renderApp('/calculator/single');
    await enterText('supply-voltage-input', supplyVolts);
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
  });
});

it.each(['/nowhere', '/calculator/capacitor'])('leads from the unknown link %s to the hub', async (url) => {
  await renderApp(url);
  await pressButton('Go to the calculators');

  expect(screen.getByRole('heading', { name: 'Calculate' })).toBeOnTheScreen();
});
