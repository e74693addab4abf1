import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSpanAt } from '../../../domain/road/offsets';
import type { RoadPosition } from '../../../domain/road/position';
import { selectSections } from '../../../domain/travelTimes';
import { useSections } from '../../../hooks/useRoadData';
import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Icon } from '../../../shared/components/Icon';
import { colors, hudSizes, radii, spacing, typography } from '../../../shared/constants/theme';
import { SECTION_STATE_COLORS } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { RoadSection } from '../../../shared/types/traffic';
import { useIsSignalLost } from '../hooks/useIsSignalLost';

const END_ICON_SIZE_DP = 36;

function SectionValue({ section: { state, minutes } }: { section: RoadSection }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const color = SECTION_STATE_COLORS[state];

  if (state === 'closed') {
    return (
      <HudNumber value={t('common.sectionState.closed')} size={hudSizes.value} color={color} />
    );
  }
  if (minutes === null) {
    return <HudNumber value={t('common.notAvailable')} size={hudSizes.display} color={color} />;
  }
  return (
    <HudNumber
      value={formatMinutes(minutes)}
      unit={t('common.minutesUnit')}
      size={hudSizes.display}
      color={color}
    />
  );
}

function TileLabel({ label }: { label: string }): ReactElement {
  return (
    <HudText size={hudSizes.label} color={colors.textMuted} style={typography.label}>
      {label}
    </HudText>
  );
}

interface SectionTileProps {
  label: string;
  /** Undefined after the last section. */
  section: RoadSection | undefined;
}

function SectionTile({ label, section }: SectionTileProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = section ? SECTION_STATE_COLORS[section.state] : colors.border;
  return (
    <View accessible style={[styles.tile, { borderColor }]}>
      <TileLabel label={label} />
      {section ? (
        <SectionValue section={section} />
      ) : (
        <Icon name="flag-checkered" size={END_ICON_SIZE_DP} color={colors.textMuted} />
      )}
      <View style={styles.junction}>
        <HudText size={hudSizes.body} numberOfLines={2}>
          {section
            ? t('driving.toJunction', { junction: section.segment.toJunction })
            : t('driving.lastSection')}
        </HudText>
      </View>
    </View>
  );
}

function UnknownSectionTile({ label }: { label: string }): ReactElement {
  return (
    <View accessible style={[styles.tile, { borderColor: colors.border }]}>
      <TileLabel label={label} />
      <HudNumber value="–" size={hudSizes.display} color={colors.textMuted} />
      <View style={styles.junction} />
    </View>
  );
}

/** Without a signal the car may be in any section, so no section's time is shown. */
export function SectionTiles({ position }: { position: RoadPosition }): ReactElement {
  const { t } = useTranslation();
  const { route, offsetM } = position;
  const index = route.spans.indexOf(getSpanAt(route, offsetM));
  const [current, next] = selectSections(useSections(), route.spans.slice(index, index + 2));
  const isSignalLost = useIsSignalLost();
  const Tile = isSignalLost ? UnknownSectionTile : SectionTile;

  return (
    <View style={styles.row}>
      <Tile label={t('driving.thisSection')} section={current} />
      <Tile label={t('driving.nextSection')} section={next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 3, flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderTopWidth: 4,
    backgroundColor: colors.surface,
  },
  // Always two lines high, so that the values of both tiles stay level.
  junction: { height: 41, justifyContent: 'flex-end' },
});
