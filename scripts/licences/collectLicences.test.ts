import shippedLicences from '../../src/features/more/licences.json';
import { collectLicences } from './collectLicences';

describe('the licence list in the app', () => {
  it('matches the dependencies and fonts (update it with npm run licences:generate)', () => {
    expect(shippedLicences).toEqual(collectLicences());
  });
});
