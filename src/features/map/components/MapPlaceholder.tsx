import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import {
  useEventsQuery,
  useStaticDataQuery,
  useTravelTimesQuery,
} from '../../../hooks/useRoadData';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';

interface MapMessageProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  isCompact: boolean;
  children?: ReactElement;
}

function MapMessage(props: MapMessageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconCircle name={props.icon} color={props.color} size={props.isCompact ? 48 : 72} />
      <Text role="heading" variant="rowTitle" style={styles.text}>
        {props.title}
      </Text>
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        {props.message}
      </Text>
      {props.children}
    </ScrollView>
  );
}

/** Fills the map's area while there is no road to draw. */
export function MapPlaceholder({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const staticDataQuery = useStaticDataQuery();
  const { refresh, failureKind } = useQueryStatus([
    staticDataQuery,
    useEventsQuery(),
    useTravelTimesQuery(),
  ]);

  if (staticDataQuery.data) {
    return (
      <MapMessage
        icon="map-marker-off-outline"
        color={colors.textMuted}
        title={t('map.noRoad.title')}
        message={t('map.noRoad.message')}
        isCompact={isCompact}
      />
    );
  }
  if (staticDataQuery.isError) {
    return (
      <MapMessage
        icon="cloud-off-outline"
        color={colors.warning}
        title={t('map.loadFailed')}
        message={t(`common.loadFailed.${failureKind}`)}
        isCompact={isCompact}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={refresh} style={styles.retry} />
      </MapMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="caption" color={colors.textSecondary}>
        {t('map.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  text: { textAlign: 'center' },
  retry: { minHeight: MIN_TOUCH_TARGET_DP, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
