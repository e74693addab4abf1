import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommute } from '../../../hooks/useCommute';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import {
  useEventsQuery,
  useStaticDataQuery,
  useTravelTimesQuery,
} from '../../../hooks/useRoadData';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryPlaceholder } from '../../../shared/components/QueryPlaceholder';
import { Screen } from '../../../shared/components/Screen';
import { Skeleton, SkeletonCards } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { CommuteOverview } from '../components/CommuteOverview';

function CommuteSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.cardSkeleton} />
      <Skeleton style={styles.chartSkeleton} />
      <SkeletonCards count={2} />
    </>
  );
}

export function CommuteScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reverseCommute } = useRuntime().commute;
  const commute = useCommute();
  const staticDataQuery = useStaticDataQuery();
  const queries = [staticDataQuery, useEventsQuery(), useTravelTimesQuery()];
  const status = useQueryStatus(queries);
  // The screen opens with the road alone, so the age is that of whatever has loaded.
  const loadedStatus = useQueryStatus(queries.filter(query => query.data !== undefined));

  function openPicker(): void {
    navigation.navigate('CommutePicker');
  }

  if (!staticDataQuery.data) {
    return (
      <Screen title={t('commute.title')}>
        <QueryPlaceholder status={status} skeleton={<CommuteSkeleton />} />
      </Screen>
    );
  }
  if (commute.status !== 'ready') {
    const isJunctionRemoved = commute.status === 'junction_removed';
    return (
      <Screen title={t('commute.title')}>
        <EmptyState
          icon="map-marker-path"
          title={t(isJunctionRemoved ? 'commute.removedTitle' : 'commute.promptTitle')}
          message={t(isJunctionRemoved ? 'commute.removedMessage' : 'commute.promptMessage')}
        >
          <Button label={t('commute.choose')} onPress={openPicker} />
        </EmptyState>
      </Screen>
    );
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton icon="swap-horizontal" label={t('commute.reverse')} onPress={reverseCommute} />
      <IconButton icon="pencil-outline" label={t('commute.edit')} onPress={openPicker} />
    </View>
  );
  return (
    <Screen title={t('commute.title')} status={loadedStatus} headerAccessory={actions}>
      <CommuteOverview commute={commute} staticData={staticDataQuery.data} status={status} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  cardSkeleton: { height: 100 },
  chartSkeleton: { height: 220 },
});
