import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useRescue } from '../../../hooks/useRescue';
import { FormScreen } from '../../../shared/components/FormScreen';
import type { RescueDetails } from '../../../store/rescueStore';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { EmergencyCallButton } from './EmergencyCallButton';
import { ExpiredRescueNotice } from './ExpiredRescueNotice';
import { RescueButton } from './RescueButton';
import { RescueConfirmSheet } from './RescueConfirmSheet';
import { RescueFields, type RescueFieldsProps } from './RescueFields';

/** In a shorter window, the round button would be cut off by the footer. */
const MIN_TALL_WINDOW_HEIGHT_DP = 930;

interface NewRescueStepProps extends RescueFieldsProps {
  onSubmit: (details: RescueDetails) => void;
}

export function NewRescueStep({ onSubmit, ...fieldsProps }: NewRescueStepProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<RescueFormValues>();
  const expiredRequest = useRescue(state => state.expiredRequest);
  const [valuesToConfirm, setValuesToConfirm] = useState<RescueFormValues | null>(null);
  const isCompact =
    useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT_DP || expiredRequest !== null;

  function openConfirmation(values: RescueFormValues): void {
    Keyboard.dismiss();
    setValuesToConfirm(values);
  }

  const rescueButton = (
    <RescueButton isCompact={isCompact} onPress={() => void handleSubmit(openConfirmation)()} />
  );

  return (
    <FormScreen
      title={t('rescue.title')}
      footer={
        <>
          {isCompact && rescueButton}
          <EmergencyCallButton />
        </>
      }
    >
      {expiredRequest && <ExpiredRescueNotice request={expiredRequest} />}
      <RescueFields {...fieldsProps} />
      {!isCompact && rescueButton}
      {valuesToConfirm && (
        <RescueConfirmSheet
          {...fieldsProps}
          values={valuesToConfirm}
          onConfirm={onSubmit}
          onCancel={() => setValuesToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}
