import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countMostSeriousKind } from '../../../domain/eventCounts';
import { useFreshness } from '../../../hooks/useFreshness';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useActiveEvents, useEventsQuery, useStaticDataQuery } from '../../../hooks/useRoadData';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { LivePill } from '../../../shared/components/LivePill';
import { SkeletonRow } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatFreshnessProblem } from '../../events/utils/freshnessText';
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
      <IconCircle name={props.icon} color={props.color} size={42} />
      <View style={bannerStyles.texts}>
        <Text variant="button">{props.title}</Text>
        <Text variant="caption" color={colors.textSecondary}>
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
  const freshness = useFreshness();

  const isCurrent = isLive && freshness.events === 'live';
  const mostSerious = countMostSeriousKind(events);
  const details = [
    roadName,
    mostSerious && t(`common.eventCount.${mostSerious.kind}`, { count: mostSerious.count }),
  ];
  const frameProps = {
    subtitle: formatFreshnessProblem(freshness.events, t) ?? details.filter(Boolean).join(' · '),
    accessory: isCurrent ? <LivePill /> : <Icon name="chevron-right" color={colors.textMuted} />,
    onPress: () => navigation.navigate('Events'),
  };

  if (mostSerious) {
    const color = events.every(freshness.isEventOutdated) ? colors.textMuted : colors.warning;
    const title = t('map.activeEvents', { count: events.length });
    return <BannerFrame icon="alert" color={color} title={title} {...frameProps} />;
  }
  if (!freshness.canReportNoEvents) {
    return (
      <BannerFrame
        icon="help"
        color={colors.textMuted}
        title={t('common.eventsUnknown')}
        {...frameProps}
      />
    );
  }
  const color = isCurrent ? colors.success : colors.textMuted;
  return (
    <BannerFrame
      icon="road-variant"
      color={color}
      title={t('common.noActiveEvents')}
      {...frameProps}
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
  banner: { paddingVertical: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.md },
});
