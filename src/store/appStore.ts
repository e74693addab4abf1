import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import { createI18n } from '../i18n';
import { type ApiClient, createApiClient } from '../shared/api/createApiClient';
import type { Services } from '../shared/services';
import { type AlertLogState, createAlertLogStore } from './alertLogStore';
import { type AlertsState, createAlertsStore } from './alertsStore';
import { type CommuteState, createCommuteStore } from './commuteStore';
import { loadDeviceId } from './deviceId';
import { createLastRouteStore, type LastRouteState } from './lastRouteStore';
import { createPermissionsStore, type PermissionsState } from './permissionsStore';
import type { PersistedStore } from './persistedStore';
import { createQueries, createQueryClient, type Queries } from './queries';
import { persistQueries } from './queryPersistence';
import { createReportsStore, type ReportsState } from './reportsStore';
import { createRescueStore, type RescueState } from './rescueStore';
import { createRoadChangesStore, type RoadChanges } from './roadChangesStore';
import {
  createClockSyncingFetch,
  createServerClockStore,
  type ServerClockStore,
} from './serverClockStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, getLanguage, type Settings } from './settingsStore';
import { createStatusFetchStore, type StatusFetchState } from './statusFetchStore';
import { createTrackingStore, type TrackingState } from './trackingStore';

/** All of the app's state. The runtime writes it, and screens read it through hooks. */
export interface AppStore {
  deviceId: string;
  api: ApiClient;
  i18n: I18n;
  queryClient: QueryClient;
  queries: Queries;
  alertLog: PersistedStore<AlertLogState>;
  alerts: StoreApi<AlertsState>;
  commute: PersistedStore<CommuteState>;
  lastRoute: PersistedStore<LastRouteState>;
  permissions: StoreApi<PermissionsState>;
  reports: PersistedStore<ReportsState>;
  rescue: PersistedStore<RescueState>;
  roadChanges: PersistedStore<RoadChanges>;
  serverClock: ServerClockStore;
  session: StoreApi<SessionState>;
  settings: PersistedStore<Settings>;
  statusFetch: PersistedStore<StatusFetchState>;
  tracking: StoreApi<TrackingState>;
}

type WithoutSetState<Value> = Value extends { setState: unknown } ? Omit<Value, 'setState'> : Value;

export type ReadonlyAppStore = { [Name in keyof AppStore]: WithoutSetState<AppStore[Name]> };

/** Loads everything from the phone's storage. It makes no request. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const [
    deviceId,
    alertLog,
    commute,
    lastRoute,
    permissions,
    reports,
    rescue,
    roadChanges,
    serverClock,
    settings,
    statusFetch,
  ] = await Promise.all([
    loadDeviceId(services),
    createAlertLogStore(services),
    createCommuteStore(services),
    createLastRouteStore(services),
    createPermissionsStore(services),
    createReportsStore(services),
    createRescueStore(services),
    createRoadChangesStore(services),
    createServerClockStore(services),
    createSettingsStore(services),
    createStatusFetchStore(services),
  ]);

  const fetch = createClockSyncingFetch(services.fetch, serverClock);
  const api = createApiClient({ baseUrl: services.apiBaseUrl, deviceId, fetch });
  const queryClient = createQueryClient();
  const queries = createQueries(api);
  await persistQueries(services, queryClient, queries);

  return {
    deviceId,
    api,
    i18n: await createI18n(getLanguage(settings.getState(), services.locale)),
    queryClient,
    queries,
    alertLog,
    alerts: createAlertsStore(),
    commute,
    lastRoute,
    permissions,
    reports,
    rescue,
    roadChanges,
    serverClock,
    session: createSessionStore(services.appState.isForeground()),
    settings,
    statusFetch,
    tracking: createTrackingStore(),
  };
}
