import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { SectionHeader, TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { CALCULATOR_TYPES, CIRCUIT_LABELS } from '@/constants/circuitTypes';
import { SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useOpenFromHub } from '@/hooks/useOpenFromHub';

import { CalculatorCard } from './CalculatorCard';

const MIN_CARD_WIDTH = 110;

const TOOLS = [
  {
    href: '/resistor-decoder',
    icon: ScanLine,
    title: 'Read a resistor',
    subtitle: 'Colour bands or SMD code to value',
  },
  { href: '/inventory', icon: Archive, title: 'My resistors', subtitle: 'Build from what you have in stock' },
];

export function HubScreen(): ReactNode {
  const router = useRouter();
  const openCircuit = useOpenFromHub();
  const { fontScale } = useWindowDimensions();
  const contentWidth = useContentWidth();
  const halfWidth = Math.floor((contentWidth - SPACING.gap) / 2);
  const cardWidth = halfWidth >= MIN_CARD_WIDTH * fontScale ? halfWidth : contentWidth;
  const [featuredType, ...otherTypes] = CALCULATOR_TYPES;

  return (
    <Screen
      header={
        <TabHeader title="Calculate">
          <IconButton
            label="Settings"
            icon={Settings}
            color="textSecondary"
            onPress={() => router.navigate('/settings')}
            style={styles.settingsButton}
          />
        </TabHeader>
      }
    >
      <CalculatorCard type={featuredType} width={contentWidth} isFeatured />
      <View style={styles.grid}>
        {otherTypes.map((type) => (
          <CalculatorCard key={type} type={type} width={cardWidth} />
        ))}
      </View>

      <SectionHeader title="Tools" />
      <Card isFlush>
        <ListRow
          title={CIRCUIT_LABELS.array.title}
          subtitle={CIRCUIT_LABELS.array.summary}
          leading={<IconTile icon={LayoutGrid} />}
          onPress={() => openCircuit('array')}
        />
        {TOOLS.map(({ href, icon, title, subtitle }) => (
          <Fragment key={href}>
            <Divider />
            <ListRow
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} />}
              onPress={() => router.navigate(href)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch area, with the screen margin.
  settingsButton: { marginRight: -10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.gap },
});
