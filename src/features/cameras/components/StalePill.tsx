import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFrameStale } from '../../../domain/cameras';
import { Pill } from '../../../shared/components/Pill';
import { colors, spacing } from '../../../shared/constants/theme';

interface StalePillProps {
  capturedAt: string | null;
  nowMs: number;
}

/** Lies over the top left corner of a stale image, and renders nothing for a recent one. */
export function StalePill({ capturedAt, nowMs }: StalePillProps): ReactElement | null {
  const { t } = useTranslation();
  if (capturedAt === null || !isFrameStale(capturedAt, nowMs)) {
    return null;
  }
  return (
    <View style={styles.corner}>
      <Pill isSolid icon="clock-alert-outline" label={t('common.stale')} color={colors.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
});
