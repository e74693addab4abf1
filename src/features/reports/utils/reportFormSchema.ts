import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  countCodePoints,
  isPhoneNumber,
  type KmRange,
  normalizePhoneNumber,
  normalizeText,
  parseKm,
} from '../../../domain/formInput';
import {
  type ReportContent,
  type ReportDraft,
  reportDraftSchema,
} from '../../../store/reportsStore';
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from '../constants';

/** Validates the fields as they were typed, and converts them to what is sent. */
export function createReportFormSchema(
  t: TFunction,
  kmRange: KmRange,
): z.ZodType<ReportContent, ReportDraft> {
  return reportDraftSchema.extend({
    km: z
      .string()
      .trim()
      .refine(
        input => input === '' || parseKm(input, kmRange) !== null,
        t('common.errors.km', { min: kmRange.minKm, max: kmRange.maxKm }),
      )
      .transform(input => parseKm(input, kmRange)),
    text: z
      .string()
      .overwrite(normalizeText)
      .refine(
        text => countCodePoints(text) >= MIN_TEXT_LENGTH,
        t('reports.errors.textTooShort', { min: MIN_TEXT_LENGTH }),
      )
      .refine(
        text => countCodePoints(text) <= MAX_TEXT_LENGTH,
        t('reports.errors.textTooLong', { max: MAX_TEXT_LENGTH }),
      ),
    contactPhone: z
      .string()
      .overwrite(normalizePhoneNumber)
      .refine(phone => phone === '' || isPhoneNumber(phone), t('common.errors.phone'))
      .transform(phone => (phone === '' ? null : phone)),
  });
}
