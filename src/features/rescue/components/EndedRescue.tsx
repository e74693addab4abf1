import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { Button } from '../../../shared/components/Button';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import type { StoredRescue } from '../../../store/rescueStore';
import { EmergencyCallButton } from './EmergencyCallButton';
import { RequestDetails } from './RequestDetails';
import { StatusCard } from './StatusCard';

/** A closed or cancelled request. */
export function EndedRescue({ request }: { request: StoredRescue }): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useRuntime();
  const footer = (
    <>
      <Button icon="plus" label={t('rescue.newRequest')} onPress={submissions.dismissRescue} />
      <EmergencyCallButton />
    </>
  );
  return (
    <Screen title={t('rescue.title')} footer={footer}>
      <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
        <StatusCard request={request} phase={request.status} />
        <RequestDetails details={request.details} />
      </ScrollView>
    </Screen>
  );
}
