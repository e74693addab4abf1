import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findKmPost } from '../../../domain/kmPostInput';
import { useDirectionChoices, useLineField } from '../../../hooks/usePositionChoices';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { OptionalDirectionControl } from '../../../shared/components/DirectionControls';
import { RadioField } from '../../../shared/components/RadioField';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';
import type { ReportDraft } from '../../../store/reportsStore';
import { GpsKmAccessory, type GpsKmAccessoryProps } from './GpsKmAccessory';

export function LocationFields({ shouldPrefill }: GpsKmAccessoryProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ReportDraft, 'direction'>({ name: 'direction' });
  const [km, line] = useWatch<ReportDraft, ['km', 'line']>({ name: ['km', 'line'] });
  const directionChoices = useDirectionChoices(findKmPost(useRoadNetwork(), { km, line }));
  const lineField = useLineField();
  return (
    <View style={styles.fields}>
      <SectionLabel>{t('reports.form.location')}</SectionLabel>
      {directionChoices && (
        <OptionalDirectionControl
          {...directionChoices}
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
      {lineField && <RadioField {...lineField} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
