import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTracking } from '../../../hooks/useAppStore';
import { useRescue } from '../../../hooks/useRescue';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { colors, radii, spacing, withOpacity } from '../../../shared/constants/theme';
import { getOpenRescue } from '../../../store/rescueStore';
import { HomeCommuteRow } from '../../commute/components/HomeCommuteRow';
import { BranchSwitch } from '../../travelTimes/components/BranchSwitch';
import { DirectionTotals } from './DirectionTotals';
import { HomeActions } from './HomeActions';

export function HomePanel({ isCompact }: { isCompact: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const { data: staticData } = useStaticDataQuery();
  const hasOpenRescue = useRescue(getOpenRescue) !== null;
  const isOnRoad = useTracking(tracking => tracking.position !== null);
  const isRoadEmpty = staticData?.segments.length === 0;
  // On a short screen, the rescue banner or the driving display's button takes this row's space.
  const isCommuteHidden = isCompact && (hasOpenRescue || isOnRoad);

  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      {staticData && <BranchSwitch staticData={staticData} />}
      <DirectionTotals isCompact={isCompact} />
      {!isRoadEmpty && !isCommuteHidden && <HomeCommuteRow />}
      <HomeActions isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: withOpacity(colors.accent, 0.5),
    backgroundColor: colors.background,
    boxShadow: `0 -4px 18px ${withOpacity(colors.accent, 0.12)}`,
  },
  compactPanel: { paddingTop: spacing.sm },
});
