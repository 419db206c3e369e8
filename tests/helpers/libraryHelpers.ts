import { screen } from '@testing-library/react-native';

import { enterText, pressElement } from './renderApp';

const getRowName = (row) => row.props.accessibilityLabel.split(', ')[0];

export const listRowNames = () => screen.queryAllByTestId('led-row').map(getRowName);

export const getLedRow = (name) => screen.getAllByTestId('led-row').find((row) => getRowName(row) === name);

export async function enterQuery(query) {
  await enterText('library-search-input', query);
}

export async function searchAndPressLed(name) {
  await enterQuery(name);
  await pressElement(getLedRow(name));
}
