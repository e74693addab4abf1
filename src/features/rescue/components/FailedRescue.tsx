import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGpsPosition } from '../../../hooks/useGpsPosition';
import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import type { StoredRescue } from '../../../store/rescueStore';
import { EmergencyCallButton } from './EmergencyCallButton';
import { FailureSummary } from './FailureSummary';
import { PositionCard } from './PositionCard';

interface FailedRescueProps {
  request: StoredRescue;
  onCorrectPosition: () => void;
  onEdit: () => void;
}

export function FailedRescue({
  request: { details },
  onCorrectPosition,
  onEdit,
}: FailedRescueProps): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useRuntime();
  const gpsPosition = useGpsPosition().current;
  // The car may have moved since the attempt, but a manual position takes precedence.
  const position =
    details.position.source === 'gps' && gpsPosition ? gpsPosition : details.position;

  const footer = (
    <>
      <EmergencyCallButton isUrgent />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void submissions.sendRescue({ ...details, position })}
      />
    </>
  );

  return (
    <Screen title={t('rescue.title')} footer={footer}>
      <ScrollView contentContainerStyle={screenContentStyle}>
        <FailureSummary />
        <SectionLabel>{t('rescue.position.readOut')}</SectionLabel>
        <PositionCard
          position={position}
          direction={details.direction}
          onCorrect={onCorrectPosition}
        />
        <View style={styles.actions}>
          <Button variant="plain" label={t('rescue.edit')} onPress={onEdit} style={styles.action} />
          <Button
            variant="plain"
            label={t('rescue.discard')}
            onPress={submissions.dismissRescue}
            style={styles.action}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginTop: -spacing.xs, marginBottom: -spacing.lg },
  action: { flex: 1, minHeight: MIN_TOUCH_TARGET_DP },
});
