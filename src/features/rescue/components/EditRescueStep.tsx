import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { FormScreen } from '../../../shared/components/FormScreen';
import {
  isRescueConfirmed,
  type RescueDetails,
  type StoredRescue,
} from '../../../store/rescueStore';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { EmergencyCallButton } from './EmergencyCallButton';
import { RescueFields, type RescueFieldsProps } from './RescueFields';

interface EditRescueStepProps extends RescueFieldsProps {
  request: StoredRescue;
  onSubmit: (details: RescueDetails) => void;
  onCancel: () => void;
}

export function EditRescueStep({
  request,
  onSubmit,
  onCancel,
  ...fieldsProps
}: EditRescueStepProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext<RescueFormValues>();
  const { position, direction } = fieldsProps.location;
  usePreventRemove(true, onCancel);

  function submitValues(values: RescueFormValues): void {
    if (position) {
      onSubmit({ ...values, direction, position });
    }
  }

  const footer = (
    <>
      <Button
        icon="send"
        label={t(isRescueConfirmed(request) ? 'rescue.editing.send' : 'rescue.confirm.send')}
        caption={position ? undefined : t('rescue.errors.position')}
        disabled={!position}
        onPress={() => void handleSubmit(submitValues)()}
      />
      <EmergencyCallButton />
    </>
  );

  return (
    <FormScreen title={t('rescue.editing.title')} footer={footer}>
      <RescueFields {...fieldsProps} />
    </FormScreen>
  );
}
