import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, type ColorToken } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { protectUnitSpaces } from '@/utils/protectUnitSpaces';

import { Icon } from './Icon';
import { Text } from './Text';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const TONE_STYLES: Record<NoticeTone, { icon: LucideIcon; foreground: ColorToken; background: ColorToken }> =
  {
    info: { icon: Info, foreground: 'textSecondary', background: 'inputBackground' },
    success: { icon: CircleCheck, foreground: 'accent', background: 'accentSurface' },
    warning: { icon: TriangleAlert, foreground: 'warning', background: 'warningSurface' },
    danger: { icon: CircleAlert, foreground: 'danger', background: 'dangerSurface' },
  };

export interface NoticeProps {
  tone: NoticeTone;
  title?: string;
  message?: string;
  /** No background or padding, for use inside a card. */
  isInline?: boolean;
  /** Actions below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A message with an icon. Screen readers announce every tone except `info`. */
export function Notice({
  tone,
  title,
  message,
  isInline = false,
  children,
  style,
  testID,
}: NoticeProps): ReactNode {
  const colors = useTheme();
  const { icon, foreground, background } = TONE_STYLES[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(tone === 'info' ? null : [title, message].filter(Boolean).join('. '));

  return (
    <View
      testID={testID}
      style={[styles.notice, !isInline && [styles.panel, { backgroundColor: colors[background] }], style]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {protectUnitSpaces(title)}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="detail" color={foreground}>
              {protectUnitSpaces(message)}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.small },
  panel: { padding: SPACING.gap, borderRadius: RADII.button },
  icon: { paddingTop: 1 },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.tiny },
  text: { alignSelf: 'stretch' },
});
