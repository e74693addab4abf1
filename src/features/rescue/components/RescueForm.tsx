import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StatedPosition } from '../../../domain/statedPosition';
import { useTracking } from '../../../hooks/useAppStore';
import { useRescue } from '../../../hooks/useRescue';
import type { RescueDetails } from '../../../store/rescueStore';
import { createRescueFormSchema, type RescueFormValues } from '../utils/rescueFormSchemas';
import { PositionPicker, type PositionSelection } from './PositionPicker';
import { RescueFields } from './RescueFields';

interface RescueFormProps {
  /** The details of a failed request that is being edited. */
  initialDetails?: RescueDetails;
  onConfirm: (details: RescueDetails) => void;
}

function getManualPosition(position: StatedPosition | undefined): StatedPosition | null {
  return position?.source === 'manual' ? position : null;
}

/** Holds the form's values while the driver moves between its fields and the position picker. */
export function RescueForm({ initialDetails, onConfirm }: RescueFormProps): ReactElement {
  const { t } = useTranslation();
  const phone = useRescue(state => state.phone);
  const trackedDirection = useTracking(tracking => tracking.position?.direction ?? null);
  const [manualPosition, setManualPosition] = useState(getManualPosition(initialDetails?.position));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm<RescueFormValues>({
    defaultValues: initialDetails ?? { kind: 'breakdown', phone, direction: trackedDirection },
    resolver: zodResolver(createRescueFormSchema(t)),
    mode: 'onTouched',
  });

  function applySelection({ position, direction }: PositionSelection): void {
    setManualPosition(getManualPosition(position));
    form.setValue('direction', direction);
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <PositionPicker
        initialDirection={form.getValues('direction')}
        onSelect={applySelection}
        onCancel={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <RescueFields
        manualPosition={manualPosition}
        onCorrectPosition={() => setIsPickerOpen(true)}
        onConfirm={onConfirm}
      />
    </FormProvider>
  );
}
