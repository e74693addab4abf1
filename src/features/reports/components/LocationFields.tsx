import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirections } from '../../../domain/roadOrder';
import { useTracking } from '../../../hooks/useAppStore';
import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { OptionalDirectionControl } from '../../../shared/components/DirectionControls';
import { Pill } from '../../../shared/components/Pill';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { TextField } from '../../../shared/components/TextField';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { ReportDraft } from '../../../store/reportsStore';

interface LocationFieldsProps {
  /** Fills both fields from the first position, unless the driver is first to change one. */
  shouldPrefill: boolean;
}

function GpsKmAccessory({ shouldPrefill }: LocationFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const { setValue } = useFormContext<ReportDraft>();
  const [kmText, direction] = useWatch<ReportDraft, ['km', 'direction']>({
    name: ['km', 'direction'],
  });
  const gpsKm = useGpsPosition()?.km ?? null;
  const trackedDirection = useTracking(tracking => tracking.position?.direction);
  const [filledKmText, setFilledKmText] = useState<string | null>(null);

  const fillFromGps = useCallback(() => {
    if (gpsKm === null) {
      return;
    }
    setFilledKmText(formatKm(gpsKm));
    setValue('km', formatKm(gpsKm), { shouldValidate: true });
    if (trackedDirection) {
      setValue('direction', trackedDirection);
    }
  }, [gpsKm, trackedDirection, formatKm, setValue]);

  const isPrefillDue = shouldPrefill && filledKmText === null && kmText === '' && !direction;
  useEffect(() => {
    if (isPrefillDue) {
      fillFromGps();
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
    <Touchable onPress={fillFromGps} style={styles.accessory}>
      <Pill label={t('reports.form.useGps')} icon="crosshairs" color={colors.textSecondary} />
    </Touchable>
  );
}

export function LocationFields({ shouldPrefill }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: staticData } = useStaticDataQuery();
  const { field } = useController<ReportDraft, 'direction'>({ name: 'direction' });
  return (
    <View style={styles.fields}>
      <SectionLabel>{t('reports.form.location')}</SectionLabel>
      {staticData && (
        <OptionalDirectionControl
          directions={getDirections(staticData.segments)}
          destinations={staticData.road.destinations}

          value={field.value}
          onChange={field.onChange}
        />
      )}
      <TextField<ReportDraft>
        name="km"
        label={t('reports.form.km')}
        prefix="km"
        placeholder={t('reports.form.kmPlaceholder')}
        inputMode="decimal"
        accessory={<GpsKmAccessory shouldPrefill={shouldPrefill} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  accessory: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
