import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isPhoneNumber, normalizePhoneNumber } from '../../../domain/formInput';
import {
  createKmPostIssue,
  findKmPost,
  type KmPost,
  type KmPostFields,
  kmPostFieldsSchema,
} from '../../../domain/kmPostInput';
import type { RoadNetwork } from '../../../domain/road/network';
import { RESCUE_KINDS, type RescueDetails } from '../../../store/rescueStore';

/** The position and direction are not fields, because they follow the GPS. */
export type RescueFormValues = Pick<RescueDetails, 'kind' | 'phone'>;

export function createRescueFormSchema(
  t: TFunction,
): z.ZodType<RescueFormValues, RescueFormValues> {
  return z.object({
    kind: z.enum(RESCUE_KINDS),
    phone: z
      .string()
      .overwrite(normalizePhoneNumber)
      .min(1, t('rescue.errors.phoneRequired'))
      .refine(isPhoneNumber, t('common.errors.phone')),
  });
}

export function createKmPostFormSchema(
  t: TFunction,
  network: RoadNetwork,
): z.ZodType<KmPost, KmPostFields> {
  return kmPostFieldsSchema.transform((fields, context) => {
    const kmPost = findKmPost(network, fields);
    if (!kmPost) {
      context.addIssue(createKmPostIssue(network, fields, t));
      return z.NEVER;
    }
    return kmPost;
  });
}
