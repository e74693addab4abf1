import { useState } from 'react';

import { usePermissions } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PermissionName, Permissions } from '../../../shared/services';

/** One card for each permission, in the order in which they are requested. */
export const STEPS = ['location', 'backgroundLocation', 'notifications'] as const;

export interface Onboarding {
  step: PermissionName;
  /** `denied` until the driver has answered on this card, unless the permission is granted. */
  status: Permissions[PermissionName];
  isRequesting: boolean;
  requestPermission: () => Promise<void>;
  /** For a `blocked` or `approximate` status: asks again, or opens the phone's settings. */
  resolveStatus: () => Promise<void>;
  /** After the last card, completes the onboarding. */
  goForward: () => void;
  /** Undefined on the first card. */
  goBack: (() => void) | undefined;
}

export function useOnboarding(): Onboarding {
  const runtime = useRuntime();
  const permissions = usePermissions(state => state.permissions);
  const [step, setStep] = useState<PermissionName>(STEPS[0]);
  const [result, setResult] = useState<Onboarding['status']>('denied');
  const [isRequesting, setIsRequesting] = useState(false);
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];

  function openStep(newStep: PermissionName): void {
    setStep(newStep);
    setResult('denied');
  }

  function goForward(): void {
    if (nextStep) {
      openStep(nextStep);
    } else {
      runtime.settings.completeOnboarding();
    }
  }

  /** Both platforms grant background location only on top of foreground location. */
  async function requestStepPermission(): Promise<Onboarding['status']> {
    if (step === 'backgroundLocation' && permissions.location !== 'granted') {
      const locationResult = await runtime.permissions.requestPermission('location');
      if (locationResult !== 'granted') {
        return locationResult;
      }
    }
    return runtime.permissions.requestPermission(step);
  }

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    const newResult = await requestStepPermission();
    setIsRequesting(false);
    if (newResult === 'blocked' || newResult === 'approximate') {
      setResult(newResult);
    } else {
      goForward();
    }
  }

  function resolveStatus(): Promise<void> {
    // The second card is itself the disclosure, so the sheet is not opened.
    return step === 'backgroundLocation'
      ? runtime.permissions.acceptDisclosure()
      : runtime.permissions.resolveLimitation(`${step}_denied`);
  }

  function getStatus(): Onboarding['status'] {
    if (permissions[step] === 'granted') {
      return 'granted';
    }
    // On the second card, `approximate` describes the foreground permission, which can change.
    return result === 'approximate' && permissions.location === 'granted' ? 'denied' : result;
  }

  return {
    step,
    status: getStatus(),
    isRequesting,
    requestPermission,
    resolveStatus,
    goForward,
    goBack: previousStep && (() => openStep(previousStep)),
  };
}
