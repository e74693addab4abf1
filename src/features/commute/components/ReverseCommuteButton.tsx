import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../hooks/useRuntime';
import { IconButton } from '../../../shared/components/IconButton';

export function ReverseCommuteButton(): ReactElement {
  const { t } = useTranslation();
  const { reverseCommute } = useRuntime().commute;
  return (
    <IconButton icon="swap-horizontal" label={t('commute.reverse')} onPress={reverseCommute} />
  );
}
