import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { EMERGENCY_NUMBER } from '../../../shared/constants/emergency';
import type { RescuePhase } from './useRescuePhase';

/** The texts of `phase`. A screen reader announces them when they change. */
export function useAnnouncedPhaseText(phase: RescuePhase): { title: string; message: string } {
  const { t } = useTranslation();
  const title = t(`rescue.status.${phase}.title`);
  const message = t(`rescue.status.${phase}.message`, { number: EMERGENCY_NUMBER });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return { title, message };
}
