import {
  createCheckpoint,
  createEvent,
  createForecast,
  createFuelPrice,
  createServiceArea,
  createStaticData,
  createTravelTime,
} from '../../../dev/testing/factories';
import {
  checkpointsSchema,
  eventsSchema,
  forecastsSchema,
  staticDataSchema,
  travelTimesSchema,
} from './roadSchemas';

describe('an unknown value', () => {
  it.each([
    [eventsSchema, createEvent(), 'type', 'other'],
    [eventsSchema, createEvent(), 'subtype', null],
    [eventsSchema, createEvent(), 'scope', 'carriageway'],
    [eventsSchema, createEvent(), 'status', 'active'],
    [checkpointsSchema, createCheckpoint(), 'kind', 'fixed'],
    [travelTimesSchema, createTravelTime(), 'speedState', 'slow'],
    [travelTimesSchema, createTravelTime(), 'trend', 'stable'],
    [forecastsSchema, createForecast(), 'icon', 'unknown'],
  ])('gets its fallback and changes nothing else (%#)', (schema, item, field, expected) => {
    expect(schema.parse([{ ...item, [field]: 'future' }])).toEqual([
      { ...item, [field]: expected },
    ]);
  });

  it('of direction puts an event on both carriageways', () => {
    const events = eventsSchema.parse([{ ...createEvent(), direction: 'both' }]);

    expect(events.map(event => event.direction)).toEqual(['E', 'W']);
  });

  it('of fuel omits only that price', () => {
    const price = createFuelPrice();
    const area = { ...createServiceArea(), prices: [{ ...price, fuel: 'hydrogen' }, price] };

    const { serviceAreas } = staticDataSchema.parse({
      ...createStaticData(),
      serviceAreas: [area],
    });

    expect(serviceAreas[0]?.prices).toEqual([price]);
  });
});

it('rejects a list with an invalid event, instead of omitting the event', () => {
  expect(eventsSchema.safeParse([{ ...createEvent(), startKm: null }]).success).toBe(false);
});
