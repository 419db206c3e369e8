import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AD_STAND_INS } from '@/dev/standIns/adSlots';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { ServicesContext } from '@/hooks/useServices';

/** Advances the fake timers and settles promises. The default covers the recalculation debounce and a write. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url` with stand-ins for the services. */
export async function renderApp(
  url = '/',
  { storage = createMemoryStorage(), adSlot = AD_STAND_INS.none, onCommit = () => {} } = {},
) {
  // expo-router keeps the last tab in module state and would resolve `url` inside it. An empty app clears that.
  renderRouter({ index: () => null }).unmount();

  const services = { storage, adSlot };
  const app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Profiler id="app" onRender={onCommit}>
          {children}
        </Profiler>
      </ServicesContext>
    ),
  });
  await advanceTime();
  await advanceTime();
  return { storage, getPathname: app.getPathname };
}

/** Closes the app and launches it again on the same storage. */
export async function restartApp(url, storage) {
  screen.unmount();
  return renderApp(url, { storage });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function selectOption(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name) {
  await pressElement(screen.getByRole(/^(tab|button)$/, { name }));
}

export async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

export async function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime();
}
