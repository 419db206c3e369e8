import { screen } from '@testing-library/react-native';

import { enterText, pressElement } from './renderApp';

export async function saveDesignAs(name) {
  await pressElement(screen.getByTestId('save-button'));
  await enterText('design-name-input', name);
  await pressElement(screen.getByTestId('dialog-confirm-button'));
}
