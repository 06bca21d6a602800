import { links } from '@csm/contract/rules/links';

test('on Android, every mailed link opens the app, and the unsubscribe call does not', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://galas.example.org';
  const { data } = jest.requireActual('./app.config').default.android.intentFilters[0];
  const opensApp = (path: string) => data.some(({ pathPrefix }: any) => path.startsWith(pathPrefix));
  const mailed = Object.values(links).map((link) => link('1', 'fighter'));
  expect(mailed.filter((path) => !opensApp(path))).toEqual([]);
  expect(opensApp('/api/unsubscribe/1')).toBe(false);
});

describe('BUILD_NUMBER', () => {
  function configWith(buildNumber: string) {
    process.env.BUILD_NUMBER = buildNumber;
    jest.resetModules();
    return jest.requireActual('./app.config').default;
  }
  afterEach(() => delete process.env.BUILD_NUMBER);

  test.each([
    ['', 1],
    ['42', 42],
  ])('"%s" makes build %d for both stores', (setting, number) => {
    expect(configWith(setting)).toMatchObject({
      ios: { buildNumber: String(number) },
      android: { versionCode: number },
    });
  });

  test.each(['0', '1.2', 'next', '2100000001'])('"%s" stops the build', (setting) => {
    expect(() => configWith(setting)).toThrow('BUILD_NUMBER must be a whole number');
  });
});
