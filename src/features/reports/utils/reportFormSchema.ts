import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  countCodePoints,
  isPhoneNumber,
  normalizePhoneNumber,
  normalizeText,
} from '../../../domain/formInput';
import { createKmPostIssue, findKmPost } from '../../../domain/kmPostInput';
import type { RoadNetwork } from '../../../domain/road/network';
import {
  type ReportContent,
  type ReportDraft,
  reportDraftSchema,
} from '../../../store/reportsStore';
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from '../constants';

/** Validates the fields as they were typed, and converts them to what is sent. */
export function createReportFormSchema(
  t: TFunction,
  network: RoadNetwork,
): z.ZodType<ReportContent, ReportDraft> {
  const fieldsSchema = reportDraftSchema.extend({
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
      .refine(phone => phone === '' || isPhoneNumber(phone), t('common.errors.phone')),
  });

  return fieldsSchema
    .superRefine((fields, context) => {
      if (fields.km.trim() !== '' && !findKmPost(network, fields)) {
        context.addIssue(createKmPostIssue(network, fields, t));
      }
    })
    .transform(({ km, line, contactPhone, ...fields }) => ({
      ...fields,
      ...(findKmPost(network, { km, line }) ?? { branch: null, km: null }),
      contactPhone: contactPhone === '' ? null : contactPhone,
    }));
}
