import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoadLabels } from '../../../hooks/useRoadLabels';
import type { ServiceArea } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { SERVICE_AREA_ICON } from '../../../shared/constants/trafficAppearance';
import { DistanceAhead } from './DistanceAhead';

interface ServiceAreaHeadingProps {
  serviceArea: ServiceArea;
  title: string;
  hasChevron?: boolean;
}

export function ServiceAreaHeading({
  serviceArea,
  title,
  hasChevron = false,
}: ServiceAreaHeadingProps): ReactElement {
  const locationLabel = useRoadLabels().formatLocation(serviceArea);
  return (
    <View style={styles.heading}>
      <IconCircle name={SERVICE_AREA_ICON} size={40} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {locationLabel}
        </Text>
        <DistanceAhead serviceArea={serviceArea} />
      </View>
      {hasChevron && <Icon name="chevron-right" color={colors.textMuted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
