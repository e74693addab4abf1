import { createFuelPrice, createServiceArea, getIsoTime } from '../../dev/testing/factories';
import { DAY_MS } from '../../src/shared/constants/units';
import { test } from './harness';
import { testNetworkStates } from './networkStates';

const LONG_NAME = 'Area di servizio Castelfranco di Sotto Nord Ovest';

testNetworkStates('service-areas', 'ServiceAreas');
testNetworkStates('service-area', {
  name: 'ServiceArea',
  params: { serviceAreaId: 'service-area-01' },
});

test('service areas', async ({ app, page }) => {
  await app.open({ route: 'ServiceAreas' });
  await app.capture('service-areas');
  await page.getByText(app.t('common.fuel.petrol')).first().click();
  await app.capture('service-area');
});

test('service areas on the road, with a long name and outdated prices', async ({ app, page }) => {
  const prices = [
    createFuelPrice(),
    createFuelPrice({ fuel: 'methane', updatedAt: getIsoTime(-9 * DAY_MS) }),
  ];
  app.server.data.serviceAreas.push(
    createServiceArea({ name: LONG_NAME, km: 8, prices }),
    createServiceArea({ km: 9, prices: [] }),
  );
  await app.open({ route: 'ServiceAreas' });
  await app.drive({ fromKm: 5, toKm: 5.1 });
  await page.getByRole('radio').nth(1).click();
  await app.capture('service-areas-on-road');
  await page.getByText(LONG_NAME).click();
  await app.capture('service-area-long-name');
});

test('service areas empty', async ({ app }) => {
  app.server.data.serviceAreas = [];
  await app.open({ route: 'ServiceAreas' });
  await app.capture('service-areas-empty');
});

test('service areas in one direction only', async ({ app, page }) => {
  const serviceArea = createServiceArea({ direction: 'W', prices: [] });
  app.server.data.serviceAreas = [serviceArea];
  await app.open({ route: 'ServiceAreas' });
  await page.getByRole('radio').nth(2).click();
  await app.capture('service-areas-empty-direction');

  await page.getByRole('radio').nth(1).click();
  await page.getByText(serviceArea.name).click();
  await page.getByRole('button', { name: app.t('common.showOnMap') }).scrollIntoViewIfNeeded();
  await app.capture('service-area-last');
});

test('service area removed', async ({ app }) => {
  await app.open({ route: { name: 'ServiceArea', params: { serviceAreaId: 'unknown' } } });
  await app.capture('service-area-removed');
});
