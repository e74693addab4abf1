import { isPhoneNumber, normalizePhoneNumber, parseKm } from './formInput';

describe('phone number', () => {
  it.each([
    '+39 000 111 2222',
    '+39 000/1112222',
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
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    ['12,', 12],
    ['km 12', 12],
    ['Km.12,5', 12.5],
    ['12 km', 12],
    ['12+500', 12.5],
    ['KM 12 + 050', 12.05],
  ])('reads %j as %d', (input, expectedKm) => {
    expect(parseKm(input)).toBe(expectedKm);
  });

  it.each(['', 'km', '-5', '1e1', '0x10', '1,2,3', '12+5', '12 5'])('rejects %j', input => {
    expect(parseKm(input)).toBeNull();
  });
});
