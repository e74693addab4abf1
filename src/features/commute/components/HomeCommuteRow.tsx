import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppStore } from '../../../hooks/useAppStore';
import { type CommuteSummary, useCommute } from '../../../hooks/useCommute';
import { useRuntime } from '../../../hooks/useRuntime';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { TotalMinutes, TotalPills } from '../../../shared/components/TravelTotalParts';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatRoute } from '../../../shared/utils/formatRoute';
import { useCommuteDetails } from '../hooks/useCommuteDetails';
import { CommutePrompt } from './CommutePrompt';
import { commuteStyles } from './commuteStyles';
import { ReverseCommuteButton } from './ReverseCommuteButton';

function CommuteRow({ commute }: { commute: CommuteSummary }): ReactElement {
  const navigation = useNavigation();
  const details = useCommuteDetails(commute);
  const { total } = commute;

  return (
    <View style={[commuteStyles.frame, commuteStyles.row]}>
      <Touchable onPress={() => navigation.navigate('TravelTimes')} style={commuteStyles.rowButton}>
        <View style={commuteStyles.texts}>
          <View style={styles.line}>
            <Text variant="rowTitle" numberOfLines={1} style={commuteStyles.texts}>
              {formatRoute(commute.entry, commute.exit)}
            </Text>
            <TotalMinutes total={total} size={24} />
          </View>
          <View style={styles.line}>
            <Text variant="caption" color={colors.textSecondary} style={commuteStyles.texts}>
              {details.join(' · ')}
            </Text>
            <TotalPills total={total} />
          </View>
        </View>
      </Touchable>
      <ReverseCommuteButton />
    </View>
  );
}

/** The commute on Home, or the prompt to set it up until the driver dismisses that. */
export function HomeCommuteRow(): ReactElement | null {
  const store = useAppStore();
  const { removeCommute } = useRuntime().commute;
  const commute = useCommute();
  const isPromptDismissed = useStore(store.commute, state => state.isPromptDismissed);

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
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
