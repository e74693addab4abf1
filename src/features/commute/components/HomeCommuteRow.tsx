import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CommuteSummary, useCommute, useCommuteState } from '../../../hooks/useCommute';
import { useRuntime } from '../../../hooks/useRuntime';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  TotalDelayPill,
  TotalEstimateText,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { colors, numberSizes, spacing } from '../../../shared/constants/theme';
import { formatRoute } from '../../../shared/utils/formatRoute';
import { useCommuteDetails } from '../hooks/useCommuteDetails';
import { CommutePrompt } from './CommutePrompt';
import { commuteStyles } from './commuteStyles';

function CommuteRow({ commute }: { commute: CommuteSummary }): ReactElement {
  const navigation = useNavigation();
  const details = useCommuteDetails(commute);
  const { total } = commute;

  return (
    <Touchable
      onPress={() => navigation.navigate('Commute')}
      style={[commuteStyles.frame, styles.row]}
    >
      <View style={commuteStyles.texts}>
        <Text variant="button">{formatRoute(commute.entry, commute.exit)}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {details}
        </Text>
        <TotalEstimateText total={total} />
      </View>
      <View style={styles.total}>
        <TotalMinutes total={total} size={numberSizes.md} />
        <TotalDelayPill total={total} />
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

/** The commute on Home, or the prompt to set it up until the driver dismisses that. */
export function HomeCommuteRow(): ReactElement | null {
  const { removeCommute } = useRuntime().commute;
  const commute = useCommute();
  const isPromptDismissed = useCommuteState(state => state.isPromptDismissed);

  if (commute.status === 'ready') {
    return <CommuteRow commute={commute} />;
  }
  if (commute.status === 'loading' || (commute.status === 'unset' && isPromptDismissed)) {
    return null;
  }
  return (
    <CommutePrompt
      isJunctionRemoved={commute.status === 'junction_removed'}
      onDismiss={removeCommute}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  total: { alignItems: 'flex-end', marginLeft: spacing.sm },
});
