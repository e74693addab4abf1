import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseKm } from './formInput';
import { findLineWithKm, getKmRange, getLinesWithKm, type Line } from './kmPosts';
import type { RoadNetwork } from './road/network';

/** The two fields with which a form asks for a km post. */
export const kmPostFieldsSchema = z.object({
  km: z.string(),
  line: z.object({ branch: z.string().nullable() }).nullable(),
});

export type KmPostFields = z.infer<typeof kmPostFieldsSchema>;

export interface KmPost extends Line {
  km: number;
}

export function findKmPost(network: RoadNetwork, fields: KmPostFields): KmPost | undefined {
  const km = parseKm(fields.km);
  if (km === null) {
    return undefined;
  }
  const line = findLineWithKm(network, km, fields.line);
  return line && { ...line, km };
}

/** The reason why `findKmPost` finds nothing, as an issue on the field that must change. */
export function createKmPostIssue(
  network: RoadNetwork,
  fields: KmPostFields,
  t: TFunction,
): { code: 'custom'; path: string[]; message: string } {
  const km = parseKm(fields.km);
  if (km !== null && getLinesWithKm(network, km).length > 1) {
    return { code: 'custom', path: ['line'], message: t('position.errors.line') };
  }
  const { minKm, maxKm } = getKmRange(network);
  return {
    code: 'custom',
    path: ['km'],
    message: t('common.errors.km', { min: minKm, max: maxKm }),
  };
}
