import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUND_BUTTON_SIZE_DP, RoundButton } from '../../../shared/components/RoundButton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getGlow, radii, spacing } from '../../../shared/constants/theme';

interface MapButtonsProps {
  /** Only SOS stays above an open sheet. */
  isSheetOpen: boolean;
  locateButton: ReactNode;
}

export function MapButtons({ isSheetOpen, locateButton }: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {!isSheetOpen && (
        <>
          {locateButton}
          <RoundButton
            icon="message-alert-outline"
            label={t('reports.form.title')}
            onPress={() => navigation.navigate('Report')}
          />
        </>
      )}
      <Touchable
        aria-label={t('map.sosLabel')}
        onPress={() => navigation.navigate('Rescue')}
        style={styles.sos}
      >
        <Text variant="button" color={colors.white} allowFontScaling={false}>
          {t('map.sos')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  sos: {
    width: ROUND_BUTTON_SIZE_DP,
    height: ROUND_BUTTON_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.danger,
    ...getGlow(colors.error),
  },
});
