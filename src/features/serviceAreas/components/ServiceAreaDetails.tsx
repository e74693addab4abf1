import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findPrice, FUELS, getLowestPrices } from '../../../domain/fuelPrices';
import { findRoute, getRoadNetwork } from '../../../domain/road/network';
import { findOffsetM, findSegmentAt } from '../../../domain/road/offsets';
import { getPointsOnRoute } from '../../../domain/road/ordering';
import { getDestination } from '../../../domain/roadLabels';
import { useSelectedRoutes } from '../../../hooks/useSelectedRoutes';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { ServiceArea, StaticData } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { ShowOnMapButton } from '../../../shared/components/ShowOnMapButton';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/constants/theme';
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

  const network = getRoadNetwork(segments);
  const segment = findSegmentAt(network, serviceArea);
  const sameDirectionAreas = serviceAreas.filter(
    ({ direction }) => direction === serviceArea.direction,
  );
  const lowestPrices = getLowestPrices(sameDirectionAreas, nowMs);

  // Before the fork, the next area is the one on the route of the branch switch.
  const selectedRoute = useSelectedRoutes(network).find(
    route => findOffsetM(route, serviceArea) !== undefined,
  );
  const route = selectedRoute ?? findRoute(network, serviceArea);
  const areasOnRoute = route ? getPointsOnRoute(serviceAreas, route) : [];
  const [current, next] = areasOnRoute.slice(
    areasOnRoute.findIndex(({ item }) => item === serviceArea),
  );

  return (
    <>
      <Card>
        <ServiceAreaHeading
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
      {current && next ? (
        <>
          <SectionLabel>
            {t('serviceAreas.nextArea', {
              distance: formatDistance(next.offsetM - current.offsetM),
            })}
          </SectionLabel>
          <ServiceAreaCard
            serviceArea={next.item}
            lowestPrices={lowestPrices}
            onPress={onSelectNext}
          />
        </>
      ) : (
        <Text color={colors.textSecondary}>
          {t('serviceAreas.lastArea', { destination: getDestination(road, route ?? serviceArea) })}
        </Text>
      )}
      <ShowOnMapButton selection={{ kind: 'serviceArea', id: serviceArea.id }} />
    </>
  );
}
