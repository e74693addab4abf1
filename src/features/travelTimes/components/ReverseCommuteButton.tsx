import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components/IconButton';
import { useAppStore } from '../../../store/hooks/useAppStore';
import type { CommuteSummary } from '../../../store/hooks/useCommute';

export function ReverseCommuteButton({ commute }: { commute: CommuteSummary }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <IconButton
      icon="swap-horizontal"
      label={t('commute.reverse')}
      onPress={() =>
        store.commute.setState({ junctions: { entry: commute.exit, exit: commute.entry } })
      }
    />
  );
}
