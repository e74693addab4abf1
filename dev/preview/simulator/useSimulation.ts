import { QueryObserver } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { StaticData } from '../../../src/shared/api/types';
import type { PreviewPhone } from '../main';
import type { Simulation } from './scenarios';
import { createVehicle } from './vehicle';

function useStaticData({ runtime }: PreviewPhone): StaticData | undefined {
  const [staticData, setStaticData] = useState<StaticData>();
  useEffect(() => {
    const { queryClient, queries } = runtime.store;
    // Disabled, so that the simulator reads the app's copy and causes no request.
    const observer = new QueryObserver(queryClient, { ...queries.staticData, enabled: false });
    setStaticData(observer.getCurrentResult().data);
    return observer.subscribe(result => setStaticData(result.data));
  }, [runtime]);
  return staticData;
}

/** Null until the app has its road data. */
export function useSimulation(phone: PreviewPhone): Simulation | null {
  const staticData = useStaticData(phone);
  const segments = staticData?.segments;
  const vehicle = useMemo(
    () => segments && createVehicle(segments, phone.fakes.location),
    [segments, phone],
  );
  useEffect(() => vehicle?.start(), [vehicle]);
  return staticData && vehicle ? { phone, staticData, vehicle } : null;
}
