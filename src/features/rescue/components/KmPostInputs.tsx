import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KmPostFields } from '../../../domain/kmPostInput';
import { getKmRange } from '../../../domain/kmPosts';
import { useLineField } from '../../../hooks/usePositionChoices';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { RadioField } from '../../../shared/components/RadioField';
import { TextField } from '../../../shared/components/TextField';

/** The km of the enclosing form, and its line when several lines have that km. */
export function KmPostInputs({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { minKm, maxKm } = getKmRange(useRoadNetwork());
  const lineField = useLineField();

  return (
    <>
      <TextField<KmPostFields>
        name="km"
        label={t('rescue.picker.kmLabel')}
        placeholder={`${minKm}–${maxKm}`}
        inputMode="decimal"
        onSubmitEditing={onSubmit}
      />
      {lineField && <RadioField {...lineField} />}
    </>
  );
}
