import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useStatusFreshness } from '../../../hooks/useStatusFreshness';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { isRescueConfirmed, type StoredRescue } from '../../../store/rescueStore';
import { type RescuePhase, useRescuePhase } from '../hooks/useRescuePhase';
import { ChangeNotice } from './ChangeNotice';
import { EmergencyCallButton } from './EmergencyCallButton';
import { KeepOpenNotice } from './KeepOpenNotice';
import { RequestActions } from './RequestActions';
import { RequestDetails } from './RequestDetails';
import { SafetyAdvice } from './SafetyAdvice';
import { StatusCard } from './StatusCard';

/** The phases that advise an emergency call, in which the driver reads out the position. */
const CALL_PHASES: RescuePhase[] = ['overdue', 'unchecked', 'unknown'];

interface RescueProgressProps {
  request: StoredRescue;
  onCorrectPosition: () => void;
  onEdit: () => void;
}

/** A request that is being sent, or is open on the desk. */
export function RescueProgress({ request, ...editCallbacks }: RescueProgressProps): ReactElement {
  const { t } = useTranslation();
  const freshness = useStatusFreshness();
  const phase = useRescuePhase(request);
  const scrollRef = useRef<ScrollView>(null);
  const isConfirmed = isRescueConfirmed(request);
  const canEdit = isConfirmed && !request.hasUnsentCancellation;
  const isCallAdvised = CALL_PHASES.includes(phase);

  // The cancellation's button is at the bottom, and its notice at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [request.hasUnsentCancellation]);

  return (
    <Screen
      title={t('rescue.title')}
      status={isConfirmed ? freshness : undefined}
      footer={<EmergencyCallButton isUrgent={phase === 'overdue'} />}
    >
      <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={screenContentStyle}>
        {isConfirmed && <ChangeNotice request={request} />}
        <StatusCard request={request} phase={phase} />
        {!isCallAdvised && <SafetyAdvice />}
        {!isCallAdvised && <KeepOpenNotice />}
        <RequestDetails details={request.details} {...(canEdit && editCallbacks)} />
        {canEdit && <RequestActions onEdit={editCallbacks.onEdit} />}
        {isCallAdvised && <SafetyAdvice />}
      </ScrollView>
    </Screen>
  );
}
