import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPointsAhead } from '../../../domain/road/position';
import { useTracking } from '../../../hooks/useAppStore';
import type { ServiceArea } from '../../../shared/api/types';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** Renders nothing unless the service area is ahead of a driver whose position is known. */
export function DistanceAhead({ serviceArea }: { serviceArea: ServiceArea }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distance = useTracking(({ position, signal }) => {
    const [ahead] = position && signal !== 'lost' ? getPointsAhead([serviceArea], position) : [];
    return ahead && formatDistance(ahead.distanceM);
  });

  if (distance === undefined) {
    return null;
  }
  return (
    <Text variant="captionStrong" color={colors.accent}>
      {t('serviceAreas.distanceAhead', { distance })}
    </Text>
  );
}
