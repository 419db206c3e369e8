import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/helpers/renderApp';

it('recovers from a render error through "Try again"', async () => {
  await renderApp('/');
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const expm1 = jest.spyOn(Math, 'expm1').mockImplementation(() => {
    throw new Error('Math.expm1 replaced to trigger the error boundary');
  });
  await pressButton(/^Single/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  expm1.mockRestore();
  await pressButton('Try again');
  expect(screen.getByRole(/^(tab|button)$/, { name: 'Calculate' })).toBeOnTheScreen();
});
