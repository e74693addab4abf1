import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  isPhoneNumber,
  type KmRange,
  normalizePhoneNumber,
  parseKm,
} from '../../../domain/formInput';
import { type RescueDetails, rescueDetailsSchema } from '../../../store/rescueStore';

/** The position is not a field, because it follows the GPS until the request is sent. */
export type RescueFormValues = Omit<RescueDetails, 'position'>;

export interface KmPostFormValues {
  km: string;
}

export function createRescueFormSchema(
  t: TFunction,
): z.ZodType<RescueFormValues, RescueFormValues> {
  return rescueDetailsSchema.omit({ position: true }).extend({
    phone: z
      .string()
      .overwrite(normalizePhoneNumber)
      .min(1, t('rescue.errors.phoneRequired'))
      .refine(isPhoneNumber, t('common.errors.phone')),
  });
}

export function createKmPostFormSchema(
  t: TFunction,
  kmRange: KmRange,
): z.ZodType<{ km: number }, KmPostFormValues> {
  return z.object({
    km: z
      .string()
      .transform(input => parseKm(input, kmRange))
      .pipe(z.number(t('common.errors.km', { min: kmRange.minKm, max: kmRange.maxKm }))),
  });
}
