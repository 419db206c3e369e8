import { Fragment, memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt, type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { parseCalculationSteps } from '@/models/lessons/lessonText';
import type { Lesson } from '@/models/lessons/lessonTypes';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { CalculationCard } from './CalculationCard';
import { LessonTable } from './LessonTable';
import { MistakeCallout } from './MistakeCallout';
import { SectionHeading } from './SectionHeading';
import { TryItButton } from './TryItButton';
import { LessonFigure } from '../figures/LessonFigure';

// Without this prop, the library constructs a parser on each render.
const PARSER = MarkdownIt();

function getPlainText(node: ASTNode): string {
  return node.type === 'text' ? protectUnitSpaces(node.content) : node.children.map(getPlainText).join('');
}

/** Images and links render as views, which must not be nested in a Text. */
function containsView(node: ASTNode): boolean {
  return node.type === 'image' || node.type === 'link' || node.children.some(containsView);
}

function getTableRows(table: ASTNode): string[][] {
  return table.children.flatMap((section) => section.children).map((row) => row.children.map(getPlainText));
}

function renderFragment(node: ASTNode, children: ReactNode[]): ReactNode {
  return <Fragment key={node.key}>{children}</Fragment>;
}

function renderList(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View key={node.key} role="list" style={styles.list}>
      {children}
    </View>
  );
}

// These replace the library's rules, whose styles set fontWeight and ignore the theme.
const TEXT_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node) => <SectionHeading key={node.key} text={getPlainText(node)} />,
  heading3: (node, children) => (
    <Text key={node.key} role="heading" variant="section">
      {children}
    </Text>
  ),
  paragraph: (node, children) =>
    containsView(node) ? (
      renderFragment(node, children)
    ) : (
      <Text key={node.key} variant="reading">
        {children}
      </Text>
    ),
  textgroup: renderFragment,
  text: getPlainText,
  strong: (node, children) => (
    <NativeText key={node.key} style={styles.strong}>
      {children}
    </NativeText>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <View key={node.key} accessible role="listitem" style={styles.listItem}>
      <Text variant="reading" color="accent" style={[styles.strong, styles.listMarker]}>
        {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </Text>
      <Text variant="reading" style={styles.listText}>
        {children}
      </Text>
    </View>
  ),
  table: (node) => <LessonTable key={node.key} rows={getTableRows(node)} />,
  fence: (node) => <CalculationCard key={node.key} steps={parseCalculationSteps(node.content)} />,
  blockquote: (node, children) => <MistakeCallout key={node.key}>{children}</MistakeCallout>,
};

function createRules({ figures, example }: Lesson): RenderRules {
  return {
    ...TEXT_RULES,
    link: (node) => <TryItButton key={node.key} example={example} hint={getPlainText(node)} />,
    image: (node) => {
      const figureId: string = node.attributes.src;
      const spec = figures[figureId];
      if (spec === undefined) throw new RangeError(`figureId must be a key of figures; received ${figureId}`);
      return <LessonFigure key={node.key} spec={spec} caption={getPlainText(node)} />;
    },
  };
}

/** Memoised, because each render parses the text again and gives every element a new key. */
export const LessonMarkdown = memo(function LessonMarkdown({ lesson }: { lesson: Lesson }): ReactNode {
  return (
    <Markdown markdownit={PARSER} rules={createRules(lesson)}>
      {lesson.markdown}
    </Markdown>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACING.card },
  strong: { fontFamily: FONT_FAMILIES.semibold },
  list: { gap: SPACING.small },
  listItem: { flexDirection: 'row', gap: SPACING.small },
  listMarker: { minWidth: 16, textAlign: 'center' },
  listText: { flex: 1 },
});
