import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../shared/components/TextField';
import type { RescueLocation } from '../hooks/useRescueLocation';
import type { RescueFormValues } from '../utils/rescueFormSchemas';
import { DirectionField } from './DirectionField';
import { FormPositionCard } from './FormPositionCard';
import { KindField } from './KindField';

export interface RescueFieldsProps {
  location: RescueLocation;
  onEnterPosition: () => void;
}

export function RescueFields({ location, onEnterPosition }: RescueFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormPositionCard location={location} onEnter={onEnterPosition} />
      <DirectionField
        position={location.position ?? location.lastKnown?.position ?? null}
        value={location.direction}
        onChange={location.selectDirection}
      />
      <KindField />
      <TextField<RescueFormValues>
        name="phone"
        label={t('rescue.phoneLabel')}
        placeholder={t('rescue.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
