import { createSegment } from '../../dev/testing/factories';
import { getKmRange, isPhoneNumber, normalizePhoneNumber, parseKm } from './formInput';

describe('phone number', () => {
  it.each([
    '+39 000 111 2222',
    '(+39) 000.111-2222',
    '\u202a+39\u00a0000\u2011111\u20112222\u202c',
  ])('loses the separators of %j', input => {
    expect(normalizePhoneNumber(input)).toBe('+390001112222');
  });

  it.each(['123456', '+123456', '+123456789012345'])('may be %s', input => {
    expect(isPhoneNumber(input)).toBe(true);
  });

  it.each(['', '+12345', '1234567890123456', '123+456', '12345a'])('may not be %j', input => {
    expect(isPhoneNumber(input)).toBe(false);
  });
});

describe('parseKm', () => {
  const range = { minKm: 2, maxKm: 30 };

  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    ['12,', 12],
    ['2', 2],
    ['30', 30],
  ])('reads %j as %d', (input, expectedKm) => {
    expect(parseKm(input, range)).toBe(expectedKm);
  });

  it.each(['', '1,9', '30.1', '-5', '1e1', '0x10', '1,2,3'])('rejects %j', input => {
    expect(parseKm(input, range)).toBeNull();
  });
});

describe('getKmRange', () => {
  it('rounds the ends of the road outwards', () => {
    const segments = [createSegment({ startKm: 77.4, endKm: 2.6 })];

    expect(getKmRange(segments)).toEqual({ minKm: 2, maxKm: 78 });
  });

  it("is the server's range without road data", () => {
    expect(getKmRange([])).toEqual({ minKm: 0, maxKm: 2000 });
  });
});
