import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFreshness } from '../../../hooks/useFreshness';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery, useTravelTimesQuery } from '../../../hooks/useRoadData';
import { LivePill } from '../../../shared/components/LivePill';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton, SkeletonCards, SkeletonControl } from '../../../shared/components/Skeleton';
import type { RootStackParamList } from '../../../shared/types/navigation';
import { TravelTimesList } from '../components/TravelTimesList';

function TravelTimesSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.commuteSkeleton} />
      <SkeletonControl />
      <SkeletonCards count={7} />
    </>
  );
}

type TravelTimesScreenProps = NativeStackScreenProps<RootStackParamList, 'TravelTimes'>;

export function TravelTimesScreen({ route }: TravelTimesScreenProps): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const travelTimesQuery = useTravelTimesQuery();
  const status = useQueryStatus([staticDataQuery, travelTimesQuery]);
  const isLive = useFreshness().travelTimes === 'live' && status.isLive;

  return (
    <Screen title={t('travelTimes.title')} status={status} headerAccessory={isLive && <LivePill />}>
      {staticDataQuery.data && travelTimesQuery.data ? (
        <TravelTimesList
          staticData={staticDataQuery.data}
          initialDirection={route.params?.direction}
          status={status}
        />
      ) : (
        <QueryPlaceholder status={status} skeleton={<TravelTimesSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  commuteSkeleton: { height: 124 },
});
