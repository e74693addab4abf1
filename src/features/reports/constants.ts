import type { ReportCategory } from '../../shared/api/types';
import type { IconName } from '../../shared/components/Icon';
import type { ReportSubtype } from '../../store/reportsStore';

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  hazard: 'alert-outline',
  damage: 'road-variant',
  debris: 'tire',
  signage: 'sign-caution',
  other: 'dots-horizontal',
};

export const PRESET_CATEGORIES: Record<ReportSubtype, ReportCategory> = {
  stopped_vehicle: 'hazard',
  wrong_way_driver: 'hazard',
  obstacle: 'debris',
  person_or_animal: 'hazard',
};

export const MAX_PHOTO_COUNT = 3;
export const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 1000;
