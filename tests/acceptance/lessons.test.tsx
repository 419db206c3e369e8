import { screen, within } from '@testing-library/react-native';
import { Dimensions, Image, StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { LESSONS } from '@/models/lessons/lessons';
import { encodeSettings } from '@/tests/helpers/fixtures';
import { formatExample } from '@/tests/helpers/lessonNumbers';
import { enterText, openLink, pressButton, renderApp, selectOption } from '@/tests/helpers/renderApp';

describe.each(LESSONS)('lesson $id', ({ id, figures, example }) => {
  it('draws every figure as one labelled image, without an Image source', async () => {
    await renderApp(`/learn/${id}`);

    const images = screen
      .getAllByTestId('lesson-figure')
      .map((figure) => within(figure).getByRole('img', { name: /\w+ \w+/ }));
    expect(images).toHaveLength(Object.keys(figures).length);
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  it('opens the calculator at the lesson’s result when the default series differs', async () => {
    const defaultESeries = example.params.eSeries === 'E24' ? 'E12' : 'E24';
    const storage = createMemoryStorage({ settings: encodeSettings({ defaultESeries }) });
    await renderApp(`/learn/${id}`, { storage });
    await pressButton('Try it');

    expect(screen.getAllByTestId('snapped-resistance')[0]).toHaveTextContent(formatExample(example).snapped);
  });
});

describe('navigation', () => {
  it('opens a lesson from its row', async () => {
    await renderApp('/learn');
    await pressButton(/^Lesson 4, Power and heat/);

    expect(screen.getByRole('heading', { name: 'Lesson 4 of 10' })).toBeOnTheScreen();
  });

  it('returns from "Try it" to the lesson', async () => {
    const { getPathname } = await renderApp('/learn/3');
    await pressButton('Try it');
    await pressButton('Back');

    expect(getPathname()).toBe('/learn/3');
  });

  it('restores the example on a second "Try it"', async () => {
    await renderApp('/learn/3');
    await pressButton('Try it');
    await enterText('supply-voltage-input', '12');
    await pressButton('Back');
    await pressButton('Try it');

    expect(screen.getByTestId('snapped-resistance')).toHaveTextContent('150 Ω');
  });

  it('leads from the end of a lesson to the next', async () => {
    await renderApp('/learn/3');
    await pressButton('Next lesson, Power and heat');

    expect(screen.getByRole('heading', { name: 'Power and heat' })).toBeOnTheScreen();
  });

  it('returns from the next lesson to the list', async () => {
    const { getPathname } = await renderApp('/learn');
    await pressButton(/^Lesson 3,/);
    await pressButton(/^Next lesson/);
    await pressButton('Back');

    expect(getPathname()).toBe('/learn');
  });

  it('leads from the last lesson to the calculators', async () => {
    const { getPathname } = await renderApp('/learn/10');
    await pressButton('Go to the calculators');

    expect(getPathname()).toBe('/');
  });

  it('does not stack a second hub on an open calculator', async () => {
    await renderApp('/');
    await pressButton(/^Series/);
    await openLink('/learn/10');
    await pressButton('Go to the calculators');

    expect(screen.getAllByRole('heading', { name: 'Tools', includeHiddenElements: true })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });

  it.each(['0', '11', '2.5', 'ohms'])('leads from the unknown lessonId %s to the list', async (lessonId) => {
    await renderApp(`/learn/${lessonId}`);
    await pressButton('See all lessons');

    expect(screen.getAllByTestId('lesson-row')).toHaveLength(10);
  });
});

describe('closing question', () => {
  const EXPLANATION = /There is only one loop/;

  it('hides the explanation until an option is selected', async () => {
    await renderApp('/learn/1');

    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });

  it.each([
    ['Nothing changes', 'That’s right'],
    ['The LED burns out', 'Not quite'],
  ])('answers "%s" with "%s" and the explanation', async (option, verdict) => {
    await renderApp('/learn/1');
    await selectOption(option);

    expect(screen.getByText(verdict)).toBeOnTheScreen();
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Nothing changes, right answer' })).toBeOnTheScreen();
  });
});

describe('Markdown', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => {
    screen.unmount();
    Dimensions.set({ window: defaultWindow });
  });

  it('sets an app font and no fontWeight on every Text', async () => {
    await renderApp('/learn/6');

    for (const text of screen.UNSAFE_getAllByType(Text)) {
      const { fontFamily, fontWeight } = StyleSheet.flatten(text.props.style);
      expect(Object.values(FONT_FAMILIES)).toContain(fontFamily);
      expect(fontWeight).toBeUndefined();
    }
  });

  it('labels a table row with its column headings', async () => {
    await renderApp('/learn/2');

    expect(screen.getByLabelText('5 mm LED: Red, Typical: 2 V, Range: 1.8–2.4 V')).toBeOnTheScreen();
  });

  it('stacks the cells of a table row at 200% text size', async () => {
    Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } });
    await renderApp('/learn/2');

    expect(screen.getByText('5 mm LED: Red Typical: 2 V Range: 1.8–2.4 V')).toBeOnTheScreen();
  });
});
