import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMostSeriousType } from '../../../domain/events';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import {
  useActiveEvents,
  useEventsQuery,
  useHasFeedStopped,
  useStaticDataQuery,
} from '../../../hooks/useRoadData';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { LivePill } from '../../../shared/components/LivePill';
import { SkeletonRow } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { bannerStyles } from './bannerStyles';

interface BannerFrameProps {
  icon: IconName;
  color: string;
  title: string;
  subtitle: string;
  accessory: ReactElement;
  onPress: () => void;
}

function BannerFrame(props: BannerFrameProps): ReactElement {
  return (
    <Touchable onPress={props.onPress} style={[bannerStyles.banner, styles.banner]}>
      <IconCircle name={props.icon} color={props.color} />
      <View style={bannerStyles.texts}>
        <Text variant="button">{props.title}</Text>
        <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {props.subtitle}
        </Text>
      </View>
      {props.accessory}
    </Touchable>
  );
}

function BannerSkeleton(): ReactElement {
  return (
    <View aria-hidden style={[bannerStyles.banner, styles.banner]}>
      <View style={bannerStyles.texts}>
        <SkeletonRow />
      </View>
    </View>
  );
}

function EventSummary({ isLive }: { isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roadName = useStaticDataQuery().data?.road.name;
  const events = useActiveEvents();
  const hasFeedStopped = useHasFeedStopped();

  const isCurrent = isLive && !hasFeedStopped;
  const mostSerious = getMostSeriousType(events);
  const details = [
    roadName,
    mostSerious && t(`common.eventCount.${mostSerious.type}`, { count: mostSerious.count }),
  ];
  // Green would promise a clear road, which old data cannot.
  const noEventsColor = isCurrent ? colors.success : colors.textMuted;

  return (
    <BannerFrame
      icon={mostSerious ? 'alert' : 'road-variant'}
      color={mostSerious ? colors.warning : noEventsColor}
      title={
        mostSerious ? t('map.activeEvents', { count: events.length }) : t('common.noActiveEvents')
      }
      subtitle={hasFeedStopped ? t('common.feedStopped') : details.filter(Boolean).join(' · ')}
      accessory={isCurrent ? <LivePill /> : <Icon name="chevron-right" color={colors.textMuted} />}
      onPress={() => navigation.navigate('Events')}
    />
  );
}

export function EventBanner({ isLive }: { isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useQueryStatus([useEventsQuery()]);

  if (status.phase === 'loading') {
    return <BannerSkeleton />;
  }
  if (status.phase === 'failed') {
    return (
      <BannerFrame
        icon="cloud-off-outline"
        color={colors.textMuted}
        title={t('map.eventsUnavailable')}
        subtitle={t('map.tapToRetry')}
        accessory={<Icon name="refresh" color={colors.accent} />}
        onPress={status.refresh}
      />
    );
  }
  return <EventSummary isLive={isLive} />;
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 7, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
