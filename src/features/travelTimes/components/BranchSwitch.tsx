import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import { getDestination, getDivergingBranches } from '../../../domain/roadLabels';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelectedRoutes } from '../../../hooks/useSelectedRoutes';
import type { StaticData } from '../../../shared/api/types';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';

interface BranchSwitchProps {
  staticData: StaticData;
  /** Precedes the switch, to distinguish it from a direction control beside it. */
  title?: string;
}

/** Chooses the branch for totals, by its destination. Nothing on a road without branches. */
export function BranchSwitch({ staticData, title }: BranchSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const { selectBranch } = useRuntime().commute;
  const network = getRoadNetwork(staticData.segments);
  const [selectedRoute] = useSelectedRoutes(network);
  const branches = getDivergingBranches(network);

  if (!branches[0]) {
    return null;
  }
  const options = [{ branch: null, direction: branches[0].direction }, ...branches].map(key => ({
    value: key.branch,
    label: getDestination(staticData.road, key),
  }));
  return (
    <View style={styles.row}>
      {title !== undefined && (
        <Text variant="label" color={colors.textMuted}>
          {title}
        </Text>
      )}
      <View style={styles.control}>
        <SegmentedControl
          label={t('common.branch')}
          options={options}
          value={selectedRoute?.branch ?? null}
          onChange={selectBranch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: { flex: 1 },
});
