import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportCategory } from '../../../shared/api/types';
import { Chip } from '../../../shared/components/Chip';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';
import { REPORT_CATEGORIES, type ReportDraft } from '../../../store/reportsStore';
import { CATEGORY_ICONS } from '../constants';

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ReportDraft, 'category'>({ name: 'category' });
  const { setValue } = useFormContext<ReportDraft>();

  /** A preset belongs to one category, so another category deselects it. */
  function selectCategory(category: ReportCategory): void {
    if (category !== field.value) {
      setValue('subtype', null, { shouldDirty: true });
      field.onChange(category);
    }
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t('reports.form.category')}</SectionLabel>
      <View role="radiogroup" aria-label={t('reports.form.category')} style={styles.chips}>
        {REPORT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`reports.category.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === field.value}
            onPress={() => selectCategory(category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginBottom: -spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
