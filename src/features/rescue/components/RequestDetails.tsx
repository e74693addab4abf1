import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { RescueDetails } from '../../../store/rescueStore';
import { KIND_ICONS } from '../constants';
import { usePositionText } from '../hooks/usePositionText';

interface RequestDetailsProps {
  details: RescueDetails;
  /** Without these, the rows cannot be pressed. */
  onCorrectPosition?: () => void;
  onEdit?: () => void;
}

export function RequestDetails({
  details: { position, direction, kind, phone },
  onCorrectPosition,
  onEdit,
}: RequestDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { title, lines } = usePositionText(position, direction);
  return (
    <>
      <SectionLabel>{t('rescue.details.title')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="map-marker"
          title={title}
          subtitle={lines.join('\n')}
          onPress={onCorrectPosition}
        />
        <ListRow icon={KIND_ICONS[kind]} title={t(`rescue.kind.${kind}`)} onPress={onEdit} />
        <ListRow
          icon="phone"
          title={phone}
          subtitle={onEdit && t('rescue.details.callback')}
          onPress={onEdit}
        />
      </RowGroup>
    </>
  );
}
