import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GlanceNumber, GlanceText } from '../../../shared/components/GlanceText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getGlow, radii, spacing, withOpacity } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export const ALERT_SYMBOL_SIZE_DP = 96;
/** A longer title would wrap on a small phone, and push the card over the camera. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface AlertCardFrameProps {
  backgroundColor: string;
  color: string;
  symbol: ReactNode;
  title: string;
  advice: string;
  /** Read out by a screen reader when the card appears. */
  announcement: string;
  distanceM: number;
  initialDistanceM: number;
  onDismiss: () => void;
}

export function AlertCardFrame({
  backgroundColor,
  color,
  symbol,
  title,
  advice,
  announcement,
  distanceM,
  initialDistanceM,
  onDismiss,
}: AlertCardFrameProps): ReactElement {
  const { t } = useTranslation();
  const { getDistanceQuantity } = useFormatter();
  const remainingRatio = Math.min(1, distanceM / Math.max(1, initialDistanceM));

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View style={[styles.card, { backgroundColor }, getGlow(backgroundColor)]}>
      <View style={styles.row}>
        {symbol}
        <View style={styles.texts}>
          <GlanceText
            size={title.length > MAX_LARGE_TITLE_LENGTH ? 19 : 24}
            color={color}
            numberOfLines={2}
          >
            {title}
          </GlanceText>
          <GlanceNumber
            {...getDistanceQuantity(distanceM)}
            size={60}
            color={color}
            unitColor={color}
          />
        </View>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            { backgroundColor: color, width: `${(1 - remainingRatio) * 100}%` },
          ]}
        />
      </View>
      <View style={styles.row}>
        <GlanceText size={21} weight="bold" color={color} numberOfLines={2} style={styles.texts}>
          {advice}
        </GlanceText>
        <Touchable onPress={onDismiss} style={styles.dismiss}>
          <GlanceText size={18} weight="bold" color={color}>
            {t('alerts.dismiss')}
          </GlanceText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  track: { height: 8, borderRadius: radii.round, backgroundColor: withOpacity(colors.black, 0.3) },
  progress: { minWidth: 8, height: 8, borderRadius: radii.round },
  dismiss: {
    height: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.black, 0.25),
  },
});
