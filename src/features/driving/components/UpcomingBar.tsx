import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoadPosition } from '../../../domain/road/position';
import { useFreshness } from '../../../hooks/useFreshness';
import { useActiveEvents, useSections } from '../../../hooks/useRoadData';
import { usePossibleServerTimesMs } from '../../../hooks/useServerNowMs';
import type { StaticData, TrafficEvent } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { SpeedLimitSign } from '../../../shared/components/SpeedLimitSign';
import { getEventAppearance } from '../../../shared/constants/eventAppearance';
import { colors, getGlow, radii, spacing } from '../../../shared/constants/theme';
import {
  CAMERA_ICON,
  SECTION_STATE_COLORS,
  SERVICE_AREA_ICON,
} from '../../../shared/constants/trafficAppearance';
import { useIsSignalLost } from '../hooks/useIsSignalLost';
import { getUpcomingItems, getUpcomingSections, type UpcomingSymbol } from '../utils/upcoming';

const BAR_HEIGHT_DP = 44;
const SYMBOL_SIZE_DP = 32;
const DRIVER_SIZE_DP = 36;

function EventSymbol({ event }: { event: TrafficEvent }): ReactElement {
  const { icon, color } = getEventAppearance(event, useFreshness().isEventOutdated(event));
  return (
    <View style={[styles.symbol, { backgroundColor: color }]}>
      <Icon name={icon} size={18} color={colors.onAccent} />
    </View>
  );
}

function ItemSymbol({ symbol }: { symbol: UpcomingSymbol }): ReactElement {
  if (symbol.kind === 'checkpoint') {
    return <SpeedLimitSign limitKmh={symbol.limitKmh} size={SYMBOL_SIZE_DP} />;
  }
  if (symbol.kind === 'event') {
    return <EventSymbol event={symbol.event} />;
  }
  return (
    <View style={styles.symbol}>
      <Icon name={symbol.kind === 'camera' ? CAMERA_ICON : SERVICE_AREA_ICON} size={17} />
    </View>
  );
}

interface UpcomingBarProps {
  staticData: StaticData;
  position: RoadPosition;
}

/** The next 10 km to scale. It repeats the tiles, so screen readers skip it. */
export function UpcomingBar({ staticData, position }: UpcomingBarProps): ReactElement {
  const isSignalLost = useIsSignalLost();
  const items = getUpcomingItems(
    staticData,
    useActiveEvents(),
    position,
    usePossibleServerTimesMs(),
  );
  const sections = getUpcomingSections(useSections(), position);

  return (
    <View aria-hidden style={[styles.bar, isSignalLost && styles.hidden]}>
      <View style={styles.driver}>
        <Icon name="navigation" size={22} color={colors.onAccent} />
      </View>
      <View style={styles.track}>
        {sections.map(({ id, state, startOffset, endOffset }) => (
          <View
            key={id}
            style={[
              styles.section,
              {
                left: `${startOffset * 100}%`,
                right: `${(1 - endOffset) * 100}%`,
                backgroundColor: SECTION_STATE_COLORS[state],
              },
            ]}
          />
        ))}
        {items.map(({ id, symbol, offset }) => (
          <View key={id} style={[styles.item, { left: `${offset * 100}%` }]}>
            <ItemSymbol symbol={symbol} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT_DP, justifyContent: 'center' },
  hidden: { opacity: 0 },
  track: {
    height: BAR_HEIGHT_DP,
    justifyContent: 'center',
    marginLeft: DRIVER_SIZE_DP,
    marginRight: SYMBOL_SIZE_DP / 2,
  },
  section: { position: 'absolute', height: 8, marginRight: spacing.xxs, borderRadius: radii.round },
  item: { position: 'absolute', marginLeft: -SYMBOL_SIZE_DP / 2 },
  symbol: {
    width: SYMBOL_SIZE_DP,
    height: SYMBOL_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.surfaceRaised,
  },
  driver: {
    position: 'absolute',
    width: DRIVER_SIZE_DP,
    height: DRIVER_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    transform: [{ rotate: '90deg' }],
    ...getGlow(colors.accent),
  },
});
