import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';

interface HiddenEventsRowProps {
  /** The number of active events that the filters hide. */
  hiddenCount: number;
  onClearFilter: () => void;
}

/** The selected filter can be scrolled out of view, so a filtered list says that it is partial. */
export function HiddenEventsRow({
  hiddenCount,
  onClearFilter,
}: HiddenEventsRowProps): ReactElement | null {
  const { t } = useTranslation();
  if (hiddenCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="filter-variant"
        title={t('events.noMatch.action')}
        subtitle={t('events.noMatch.message', { count: hiddenCount })}
        onPress={onClearFilter}
      />
    </RowGroup>
  );
}
