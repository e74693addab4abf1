import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPrice, FUELS, getLowestPrices } from '../../../domain/fuelPrices';
import { findSegmentAt, getPointsInDrivingOrder } from '../../../domain/roadOrder';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { ServiceArea, StaticData } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { ShowOnMapButton } from '../../../shared/components/ShowOnMapButton';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
import { METRES_PER_KM } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { formatRoute } from '../../../shared/utils/formatRoute';
import { FuelPriceRow } from './FuelPriceRow';
import { ServiceAreaCard } from './ServiceAreaCard';
import { ServiceAreaHeading } from './ServiceAreaHeading';

interface ServiceAreaDetailsProps {
  staticData: StaticData;
  serviceArea: ServiceArea;
  onSelectNext: (serviceAreaId: string) => void;
}

/** Where the service area is, its prices, and the next one for a driver who passes it. */
export function ServiceAreaDetails({
  staticData: { road, segments, serviceAreas },
  serviceArea,
  onSelectNext,
}: ServiceAreaDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const nowMs = useServerNowMs();

  const segment = findSegmentAt(segments, serviceArea);
  const orderedAreas = getPointsInDrivingOrder(serviceAreas, segments, serviceArea.direction);
  const lowestPrices = getLowestPrices(orderedAreas, nowMs);
  const nextArea = orderedAreas[orderedAreas.indexOf(serviceArea) + 1];

  return (
    <>
      <Card>
        <ServiceAreaHeading
          road={road}
          serviceArea={serviceArea}
          title={segment ? formatRoute(segment.fromJunction, segment.toJunction) : road.name}
        />
      </Card>
      <SectionLabel>{t('serviceAreas.fuelPrices')}</SectionLabel>
      <RowGroup>
        {FUELS.map(fuel => (
          <FuelPriceRow
            key={fuel}
            fuel={fuel}
            price={findPrice(serviceArea, fuel)}
            lowestPrices={lowestPrices}
            nowMs={nowMs}
          />
        ))}
      </RowGroup>
      {nextArea ? (
        <>
          <SectionLabel>
            {t('serviceAreas.nextArea', {
              distance: formatDistance(Math.abs(nextArea.km - serviceArea.km) * METRES_PER_KM),
            })}
          </SectionLabel>
          <ServiceAreaCard
            road={road}
            serviceArea={nextArea}
            lowestPrices={lowestPrices}
            onPress={onSelectNext}
          />
        </>
      ) : (
        <Text color={colors.textSecondary}>{t('serviceAreas.lastArea')}</Text>
      )}
      <ShowOnMapButton selection={{ kind: 'serviceArea', id: serviceArea.id }} />
    </>
  );
}
