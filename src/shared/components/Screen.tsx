import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import type { Freshness } from '../types/queryStatus';
import { IconButton } from './IconButton';
import { LastUpdatedBadge } from './LastUpdatedBadge';
import { Text } from './Text';

/** Above this, a long word is split beside the header's accessory on a small phone. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ScreenProps {
  title: string;
  /** Shows the data's age below the title whenever it is not live. */
  status?: Freshness;
  headerAccessory?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen above Home: safe areas, a back button and a title. */
export function Screen({
  title,
  status,
  headerAccessory,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={colors.text}
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAccessory}
      </View>
      {status?.phase === 'ready' && !status.isLive && (
        <View style={styles.badge}>
          <LastUpdatedBadge updatedAtMs={status.updatedAtMs} />
        </View>
      )}
      <View style={styles.body}>{children}</View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

/** The `contentContainerStyle` of a screen's list or scroll view. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
  badge: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
