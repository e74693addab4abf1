import { createStoredReport, createStoredRescue } from '../../dev/testing/submissionFactories';
import { MAX_TEXT_LENGTH } from '../../src/features/reports/constants';
import { test } from './harness';

const NAME_SUFFIX = ' Zona Industriale Nord';
const JUNCTIONS = { entry: `Scandicci${NAME_SUFFIX}`, exit: `Empoli${NAME_SUFFIX}` };
const LONGEST_REPORT_TEXT = 'Pieces of a torn crash barrier reach into the right lane. '
  .repeat(20)
  .slice(0, MAX_TEXT_LENGTH);

function extendName<Item extends { name: string }>(item: Item): Item {
  return { ...item, name: item.name + NAME_SUFFIX };
}

test.beforeEach(({ app }) => {
  const { data } = app.server;
  const { provinces } = data.road;
  data.road = {
    ...data.road,
    name: 'Strada di Grande Comunicazione Tirrenica',
    provinces: ['Monza e della Brianza', 'Barletta-Andria-Trani', 'Verbano-Cusio-Ossola'],
    destinations: { W: 'San Benedetto del Tronto', E: 'Reggio nell’Emilia' },
  };
  data.segments = data.segments.map(segment => ({
    ...segment,
    fromJunction: segment.fromJunction + NAME_SUFFIX,
    toJunction: segment.toJunction + NAME_SUFFIX,
  }));
  data.forecasts = data.forecasts.map(forecast => ({
    ...forecast,
    province: data.road.provinces[provinces.indexOf(forecast.province)]!,
  }));
  data.cameras = data.cameras.map(extendName);
  data.serviceAreas = data.serviceAreas.map(extendName);
});

test('long names on Home and the driving display', async ({ app, page }) => {
  await app.open({ commute: { junctions: JUNCTIONS } });
  await app.drive({ fromKm: 16.8, toKm: 16.9 });
  await app.capture('long-home');

  await page.getByRole('button', { name: app.t('map.driving.label') }).click();
  await app.capture('long-driving');
});

for (const selection of [
  { kind: 'event', id: 'accident' },
  { kind: 'serviceArea', id: 'service-area-01' },
] as const) {
  test(`long names in the sheet of ${selection.id}`, async ({ app }) => {
    await app.open({ route: { name: 'Home', params: { selection } } });
    await app.capture(`long-sheet-${selection.id}`);
  });
}

for (const route of ['TravelTimes', 'CommutePicker', 'Weather', 'More'] as const) {
  test(`long names on ${route}`, async ({ app }) => {
    await app.open({ route, commute: { junctions: JUNCTIONS } });
    await app.capture(`long-${route.toLowerCase()}`);
  });
}

test('long names in a failed rescue request', async ({ app }) => {
  await app.open({
    route: 'Rescue',
    rescue: { request: createStoredRescue({ status: 'failed' }) },
  });
  await app.capture('long-rescue');
});

test('the longest report, in the form and in the list', async ({ app, page }) => {
  await app.open({ route: 'Report', reports: { reports: [createStoredReport()] } });
  await page.getByRole('textbox', { name: app.t('reports.form.text') }).fill(LONGEST_REPORT_TEXT);
  await app.capture('long-report');

  await page.getByRole('button', { name: app.t('reports.form.send') }).click();
  await app.capture('long-reports');
});
