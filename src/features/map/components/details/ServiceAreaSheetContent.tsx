import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRoadLabels } from '../../../../hooks/useRoadLabels';
import type { ServiceArea } from '../../../../shared/api/types';
import { Button } from '../../../../shared/components/Button';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { Text } from '../../../../shared/components/Text';
import { colors, spacing } from '../../../../shared/constants/theme';
import { SERVICE_AREA_ICON } from '../../../../shared/constants/trafficAppearance';
import { FuelPriceGrid } from '../../../serviceAreas/components/FuelPriceGrid';
import { NavigateButton } from '../../../serviceAreas/components/NavigateButton';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';

export function ServiceAreaSheetContent({
  serviceArea,
  onClose,
}: SheetContentProps & { serviceArea: ServiceArea }): ReactElement {
  const { t } = useTranslation();
  const locationLabel = useRoadLabels().formatLocation(serviceArea);
  const navigation = useNavigation();
  return (
    <>
      <DetailHeader
        icon={<IconCircle name={SERVICE_AREA_ICON} size={DETAIL_ICON_SIZE_DP} />}
        title={serviceArea.name}
        subtitle={locationLabel}
        onClose={onClose}
      />
      {serviceArea.prices.length > 0 && (
        <Text variant="caption" color={colors.textMuted}>
          {t('serviceAreas.units')}
        </Text>
      )}
      <FuelPriceGrid serviceArea={serviceArea} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('map.serviceArea.details')}
          onPress={() => navigation.navigate('ServiceArea', { serviceAreaId: serviceArea.id })}
          style={styles.details}
        />
        <View style={styles.navigate}>
          <NavigateButton serviceArea={serviceArea} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  details: { paddingHorizontal: spacing.xl },
  navigate: { flex: 1 },
});
