import { createOnRoadTracker, trackFixes } from '../../../dev/testing/trackingFactories';

describe('a fix that implies an impossible speed', () => {
  it.each([
    { km: 10.13, expectedKm: 10.13 },
    { km: 10.15, expectedKm: 10 },
  ])(
    'is one over 110 m beyond the reach of the vehicle: km $km after 1 s',
    ({ km, expectedKm }) => {
      const tracker = trackFixes([{ km }], createOnRoadTracker());

      expect(tracker.trip?.position.km).toBeCloseTo(expectedKm, 3);
    },
  );

  it('does not become the last fix, which a rescue request sends', () => {
    const tracker = createOnRoadTracker();

    expect(trackFixes([{ km: 25 }], tracker).history.lastFix).toBe(tracker.history.lastFix);
  });

  it('does not affect the derived speed', () => {
    const fixes = [10.02, 25, 10.06].map(km => ({ km, speedKmh: null }));

    expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.speedKmh).toBeCloseTo(72, 0);
  });

  it('is accepted as the sixth in a row', () => {
    const fixes = [20, 20.02, 20.04, 20.06, 20.08, 20.1].map(km => ({ km }));

    expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.km).toBeCloseTo(20.1, 3);
  });
});
