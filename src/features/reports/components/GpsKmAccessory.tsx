import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLinesWithKm } from '../../../domain/kmPosts';
import { isExactPosition } from '../../../domain/reportedPosition';
import { useTracking } from '../../../hooks/useAppStore';
import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { Pill } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ReportDraft } from '../../../store/reportsStore';

export interface GpsKmAccessoryProps {
  /** Fills the fields from the first exact position, unless the driver has changed one before. */
  shouldPrefill: boolean;
}

export function GpsKmAccessory({ shouldPrefill }: GpsKmAccessoryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const { setValue } = useFormContext<ReportDraft>();
  const [kmText, direction] = useWatch<ReportDraft, ['km', 'direction']>({
    name: ['km', 'direction'],
  });
  const network = useRoadNetwork();
  const position = useGpsPosition().current;
  const gpsKm = position && isExactPosition(position) ? position.km : null;
  const gpsBranch = position?.branch ?? null;
  const trackedDirection = useTracking(tracking => tracking.position?.direction);
  const [filledKmText, setFilledKmText] = useState<string | null>(null);

  const fillFromGps = useCallback(
    ({ shouldDirty }: { shouldDirty: boolean }) => {
      if (gpsKm === null) {
        return;
      }
      setFilledKmText(formatKm(gpsKm));
      // Before the fork, the GPS says nothing about the line of a km that is typed later.
      const line = getLinesWithKm(network, gpsKm).length > 1 ? { branch: gpsBranch } : null;
      setValue('line', line, { shouldDirty, shouldValidate: true });
      setValue('km', formatKm(gpsKm), { shouldDirty, shouldValidate: true });
      if (trackedDirection) {
        setValue('direction', trackedDirection, { shouldDirty });
      }
    },
    [network, gpsKm, gpsBranch, trackedDirection, formatKm, setValue],
  );

  const isPrefillDue = shouldPrefill && filledKmText === null && kmText === '' && !direction;
  useEffect(() => {
    if (isPrefillDue) {
      fillFromGps({ shouldDirty: false });
    }
  }, [isPrefillDue, fillFromGps]);

  if (kmText === filledKmText) {
    return (
      <View style={styles.accessory}>
        <Pill label={t('reports.form.fromGps')} icon="crosshairs-gps" color={colors.accent} />
      </View>
    );
  }
  if (gpsKm === null) {
    return null;
  }
  return (
    <Touchable onPress={() => fillFromGps({ shouldDirty: true })} style={styles.accessory}>
      <Pill label={t('reports.form.useGps')} icon="crosshairs" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  accessory: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
