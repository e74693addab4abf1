import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import { Pill } from './Pill';

export function LivePill(): ReactElement {
  const { t } = useTranslation();
  return <Pill icon="access-point" label={t('common.live')} color={colors.success} />;
}
