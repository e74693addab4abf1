import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRescue } from '../../../hooks/useRescue';
import type { RescueDetails, StoredRescue } from '../../../store/rescueStore';
import { useRescueLocation } from '../hooks/useRescueLocation';
import { createRescueFormSchema, type RescueFormValues } from '../utils/rescueFormSchemas';
import { EditRescueStep } from './EditRescueStep';
import { NewRescueStep } from './NewRescueStep';
import { PositionPicker, type PositionSelection } from './PositionPicker';

interface RescueFormProps {
  /** Makes it the form that edits an existing request. */
  editing?: { request: StoredRescue; onCancel: () => void };
  onSubmit: (details: RescueDetails) => void;
}

/** Holds the form's values while the driver moves between its fields and the position picker. */
export function RescueForm({ editing, onSubmit }: RescueFormProps): ReactElement {
  const { t } = useTranslation();
  const storedPhone = useRescue(state => state.phone);
  const location = useRescueLocation(editing?.request);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { kind = 'breakdown', phone = storedPhone } = editing?.request.details ?? {};
  const form = useForm<RescueFormValues>({
    defaultValues: { kind, phone },
    resolver: zodResolver(createRescueFormSchema(t)),
    mode: 'onTouched',
  });

  function applySelection({ position, direction }: PositionSelection): void {
    location.selectPosition(position);
    if (direction !== location.direction) {
      location.selectDirection(direction);
    }
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <PositionPicker
        initialDirection={location.direction}
        onSelect={applySelection}
        onCancel={() => setIsPickerOpen(false)}
      />
    );
  }
  const stepProps = { location, onEnterPosition: () => setIsPickerOpen(true), onSubmit };
  return (
    <FormProvider {...form}>
      {editing ? <EditRescueStep {...stepProps} {...editing} /> : <NewRescueStep {...stepProps} />}
    </FormProvider>
  );
}
