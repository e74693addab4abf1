import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { EVENT_APPEARANCES } from '../../../shared/constants/eventAppearance';
import {
  colors,
  getTint,
  MIN_TOUCH_TARGET_DP,
  radii,
  spacing,
} from '../../../shared/constants/theme';
import { REPORT_SUBTYPES, type ReportDraft, type ReportSubtype } from '../../../store/reportsStore';
import { PRESET_CATEGORIES } from '../constants';

/** One tap fills in the category and the text, and a second tap removes the text again. */
export function PresetField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<ReportDraft>();
  const selectedSubtype = useWatch<ReportDraft, 'subtype'>({ name: 'subtype' });

  function getPresetText(subtype: ReportSubtype | null): string {
    return subtype ? t(`reports.preset.${subtype}.text`) : '';
  }

  function selectPreset(subtype: ReportSubtype | null): void {
    const typedText = getValues('text').replace(getPresetText(selectedSubtype), '');
    const text = `${getPresetText(subtype)} ${typedText.trim()}`.trim();
    setValue('subtype', subtype, { shouldDirty: true });
    setValue('text', text, { shouldDirty: true, shouldValidate: subtype !== null });
    if (subtype) {
      setValue('category', PRESET_CATEGORIES[subtype], { shouldDirty: true });
    }
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t('reports.form.presets')}</SectionLabel>
      <View style={styles.tiles}>
        {REPORT_SUBTYPES.map(subtype => {
          const isSelected = subtype === selectedSubtype;
          return (
            <Touchable
              key={subtype}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => selectPreset(isSelected ? null : subtype)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Icon
                name={EVENT_APPEARANCES[subtype].icon}
                color={isSelected ? colors.accent : colors.warning}
              />
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
                style={styles.label}
              >
                {t(`reports.preset.${subtype}.name`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  label: { flex: 1 },
});
