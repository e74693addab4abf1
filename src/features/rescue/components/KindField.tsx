import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getTint, radii, spacing } from '../../../shared/constants/theme';
import { RESCUE_KINDS } from '../../../store/rescueStore';
import { KIND_ICONS } from '../constants';
import type { RescueFormValues } from '../utils/rescueFormSchemas';

export function KindField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<RescueFormValues, 'kind'>({ name: 'kind' });
  return (
    <View role="radiogroup" aria-label={t('rescue.kindLabel')} style={styles.tiles}>
      {RESCUE_KINDS.map(kind => {
        const isSelected = kind === field.value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(kind)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon
              name={KIND_ICONS[kind]}
              size={28}
              color={isSelected ? colors.accent : colors.textSecondary}
            />
            <Text
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
            >
              {t(`rescue.kind.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
});
