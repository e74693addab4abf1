import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { KmRange } from '../../../domain/formInput';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { createKmPostFormSchema, type KmPostFormValues } from '../utils/rescueFormSchemas';

interface KmPostFormProps {
  kmRange: KmRange;
  onSubmit: (km: number) => void;
}

export function KmPostForm({ kmRange, onSubmit }: KmPostFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { km: '' },
    resolver: zodResolver(createKmPostFormSchema(t, kmRange)),
  });
  const submitForm = (): void => void form.handleSubmit(({ km }) => onSubmit(km))();

  return (
    <FormProvider {...form}>
      <TextField<KmPostFormValues>
        name="km"
        label={t('rescue.picker.kmLabel')}
        placeholder={`${kmRange.minKm}–${kmRange.maxKm}`}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <Button label={t('rescue.picker.useKm')} icon="check" onPress={submitForm} />
    </FormProvider>
  );
}
