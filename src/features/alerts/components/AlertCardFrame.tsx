import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { addBranchLabel } from '../../../domain/alerts/alertLabels';
import type { AlertCardContent, AlertCardLayout } from './alertCardContent';
import { CollapsedAlertCard } from './CollapsedAlertCard';
import { FullAlertCard } from './FullAlertCard';

interface AlertCardFrameProps extends AlertCardContent {
  layout: AlertCardLayout;
  /** Its first value is read out by a screen reader. */
  announcement: string;
}

export function AlertCardFrame({
  layout,
  announcement,
  ...content
}: AlertCardFrameProps): ReactElement {
  const [firstAnnouncement] = useState(addBranchLabel(announcement, content.branchLabel));
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(firstAnnouncement),
    [firstAnnouncement],
  );

  return layout === 'full' ? (
    <FullAlertCard {...content} />
  ) : (
    <CollapsedAlertCard {...content} isPill={layout === 'pill'} />
  );
}
