import { collectLicences } from './collectLicences';

function getNames(bundledModules: string[]): string[] {
  return collectLicences(bundledModules).map(({ name }) => name);
}

it('lists a direct dependency that has only native code in the app', () => {
  expect(getNames([])).toContain('react-native-screens');
});

it('lists an indirect dependency that is in the bundle', () => {
  expect(getNames(['node_modules/@babel/runtime/helpers/get.js'])).toContain('@babel/runtime');
});

it("omits a dependency's build tools", () => {
  expect(getNames(['index.js', 'node_modules/react-native/index.js'])).not.toContain('metro');
});
