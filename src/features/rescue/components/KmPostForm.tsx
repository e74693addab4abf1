import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { KmPost, KmPostFields } from '../../../domain/kmPostInput';
import { getKmRange } from '../../../domain/kmPosts';
import { useLineField } from '../../../hooks/usePositionChoices';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { Button } from '../../../shared/components/Button';
import { RadioField } from '../../../shared/components/RadioField';
import { TextField } from '../../../shared/components/TextField';
import { createKmPostFormSchema } from '../utils/rescueFormSchemas';

function LineField(): ReactElement | null {
  const props = useLineField();
  return props && <RadioField {...props} />;
}

export function KmPostForm({ onSubmit }: { onSubmit: (kmPost: KmPost) => void }): ReactElement {
  const { t } = useTranslation();
  const network = useRoadNetwork();
  const { minKm, maxKm } = getKmRange(network);
  const form = useForm<KmPostFields, unknown, KmPost>({
    defaultValues: { km: '', line: null },
    resolver: zodResolver(createKmPostFormSchema(t, network)),
  });
  const submitForm = (): void => void form.handleSubmit(onSubmit)();

  return (
    <FormProvider {...form}>
      <TextField<KmPostFields>
        name="km"
        label={t('rescue.picker.kmLabel')}
        placeholder={`${minKm}–${maxKm}`}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <LineField />
      <Button label={t('rescue.picker.useKm')} icon="check" onPress={submitForm} />
    </FormProvider>
  );
}
