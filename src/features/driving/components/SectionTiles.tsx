import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findSegmentAt,
  getSegmentsInDrivingOrder,
  type RoadPosition,
} from '../../../domain/roadOrder';
import { useSections } from '../../../hooks/useRoadData';
import type { RoadSegment } from '../../../shared/api/types';
import { GlanceNumber, GlanceText } from '../../../shared/components/GlanceText';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing, typography } from '../../../shared/constants/theme';
import { SECTION_STATE_COLORS } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { RoadSection } from '../../../shared/types/traffic';

const VALUE_SIZE = 56;
const WORD_SIZE = 36;

function SectionValue({ section: { state, travelTime } }: { section: RoadSection }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const color = SECTION_STATE_COLORS[state];

  if (state === 'closed') {
    return <GlanceNumber value={t('common.sectionState.closed')} size={WORD_SIZE} color={color} />;
  }
  if (state === 'stale' || !travelTime) {
    return <GlanceNumber value={t('common.notAvailable')} size={VALUE_SIZE} color={color} />;
  }
  return (
    <GlanceNumber
      value={formatMinutes(travelTime.minutes)}
      unit={t('common.minutesUnit')}
      size={VALUE_SIZE}
      color={color}
    />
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
      <GlanceText size={13} color={colors.textMuted} style={typography.label}>
        {label}
      </GlanceText>
      {section ? (
        <SectionValue section={section} />
      ) : (
        <Icon name="flag-checkered" size={WORD_SIZE} color={colors.textMuted} />
      )}
      <View style={styles.junction}>
        <GlanceText size={17} numberOfLines={2}>
          {section
            ? t('driving.toJunction', { junction: section.segment.toJunction })
            : t('driving.lastSection')}
        </GlanceText>
      </View>
    </View>
  );
}

interface SectionTilesProps {
  segments: RoadSegment[];
  position: RoadPosition;
}

export function SectionTiles({ segments, position }: SectionTilesProps): ReactElement {
  const { t } = useTranslation();
  const sections = useSections();
  const orderedSegments = getSegmentsInDrivingOrder(segments, position.direction);
  const currentSegment = findSegmentAt(segments, position);
  const nextSegment =
    currentSegment && orderedSegments[orderedSegments.indexOf(currentSegment) + 1];

  return (
    <View style={styles.row}>
      <SectionTile
        label={t('driving.thisSection')}
        section={sections.find(({ segment }) => segment === currentSegment)}
      />
      <SectionTile
        label={t('driving.nextSection')}
        section={sections.find(({ segment }) => segment === nextSegment)}
      />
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
