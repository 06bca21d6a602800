import { expect, test } from 'vitest';

import { relatedTests } from './related-tests.mjs';

const project: Record<string, string> = {
  'backend/services/scan.ts': '',
  'backend/routes/door.ts':
    "import { scan } from '../services/scan'; route(api, 'POST /door/:id/scans', scan);",
  'backend/start.ts': "import './routes/door';",
  'backend/test/server.ts': "import { start } from '../start';",
  'backend/test/gyms.test.ts': "import { server } from './server'; guest.get('/gyms');",
  'backend/test/entry.test.ts': "import { server } from './server'; guest.post(`/door/${gala.id}/scans`);",
  'contract/locales/nl/door.json': '',
  'contract/locales/locales.test.ts': '',
  'contract/money.ts': '',
  'frontend/Price.tsx': "import { sum } from '@csm/contract/money';",
  'frontend/cart.test.tsx': "import { Price } from '@/Price';",
  'frontend/money.test.tsx': "import { Price } from '@/Price';",
};
const testsFor = (file: string) => relatedTests([file], Object.keys(project), (name) => project[name]);

test('a test that calls the changed route comes before one that only starts the server', () => {
  expect(testsFor('backend/services/scan.ts')).toEqual([
    'backend/test/entry.test.ts',
    'backend/test/gyms.test.ts',
  ]);
});

test('imports are followed through both aliases, and a test named for the subject comes first', () => {
  expect(testsFor('contract/money.ts')).toEqual(['frontend/money.test.tsx', 'frontend/cart.test.tsx']);
});

test('a file that nothing imports selects the tests in the folders above it', () => {
  expect(testsFor('contract/locales/nl/door.json')).toEqual(['contract/locales/locales.test.ts']);
});
