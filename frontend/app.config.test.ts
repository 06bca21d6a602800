import { links } from '@csm/contract/rules/links';

test('on Android, every mailed link opens the app, and the unsubscribe call does not', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://galas.example.org';
  const { data } = jest.requireActual('./app.config').default.android.intentFilters[0];
  const opensApp = (path: string) => data.some(({ pathPrefix }: any) => path.startsWith(pathPrefix));
  const mailed = Object.values(links).map((link) => link('1', 'fighter'));
  expect(mailed.filter((path) => !opensApp(path))).toEqual([]);
  expect(opensApp('/api/unsubscribe/1')).toBe(false);
});
