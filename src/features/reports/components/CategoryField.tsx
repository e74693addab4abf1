import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { spacing } from '../../../shared/constants/theme';
import { REPORT_CATEGORIES, type ReportDraft } from '../../../store/reportsStore';
import { CATEGORY_ICONS } from '../constants';

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ReportDraft, 'category'>({ name: 'category' });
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
            onPress={() => field.onChange(category)}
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
