import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAlerts, useSession } from '../../../hooks/useAppStore';
import { spacing } from '../../../shared/constants/theme';
import { AlertCard, useHasAlert } from './AlertCard';

/** The alert above any screen except the driving display, which lays it out itself. */
export function AlertOverlay(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const hasAlert = useHasAlert();
  const isCollapsed = useAlerts(alerts => alerts.isCollapsed);
  const isAllowed = useSession(session => session.isForeground && !session.isDrivingDisplayOpen);

  if (!hasAlert || !isAllowed) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.xs }]}>
      <AlertCard layout={isCollapsed ? 'pill' : 'full'} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
});
