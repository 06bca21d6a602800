import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';

const RULES = ['import/no-restricted-paths', 'no-restricted-syntax'];

// The project's own configuration, without the slow rules that need types.
const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { projectService: false } } },
  ruleFilter: ({ ruleId }) => RULES.includes(ruleId),
});

async function complaints(filePath: string, code: string): Promise<(string | null)[]> {
  const results = await eslint.lintText(code, { filePath });
  return results.flatMap(({ messages }) => messages.map(({ ruleId }) => ruleId));
}

describe('the linter holds the layers', () => {
  it.each([
    ['backend/mail/new.ts', "import { readPrefs } from '../services/notifications/prefs';"],
    ['backend/mail/new.ts', "import { templates } from '../mail-templates';"],
    ['backend/policies/new.ts', "import type { Notice } from '../notifications/notify';"],
    ['backend/database/tables/new.ts', "export type { Context } from '../../context';"],
    ['backend/context.ts', "import type { Actor } from './policies/actor';"],
    ['backend/http/new.ts', "await import('../demo');"],
    ['backend/http/new.ts', "import '../test/support/server';"],
    ['backend/http/new.ts', "import '../../frontend/App';"],
    ['contract/new.ts', "import type { Context } from '../backend/context';"],
    ['frontend/api/new.ts', "import type { Props } from '@/components/common/Button';"],
    ['frontend/hooks/new.ts', "import '../components/common/Button';"],
    ['frontend/screens/New.tsx', "import '../navigation/tables';"],
    ['frontend/api/new.ts', "import '../session';"],
    ['frontend/platform/new.ts', "import '../components/common/Button';"],
    ['frontend/screens/New.tsx', "import type { Context } from '../../backend/context';"],
  ])('refuses in %s: %s', async (file, code) => {
    expect(await complaints(file, code)).toEqual(['import/no-restricted-paths']);
  });

  it('refuses an import that hides in a type', async () => {
    expect(await complaints('backend/support/new.ts', "type C = import('../context').Context;")).toEqual([
      'no-restricted-syntax',
    ]);
  });

  it.each([
    ['backend/services/galas/new.ts', "import { queueMail } from '../../mail/queue-mail';"],
    ['backend/services/galas/new.ts', "import { readPrefs } from '../notifications/prefs';"],
    ['backend/support/new.ts', "import { links } from '@csm/contract/rules/links';"],
    ['frontend/screens/New.tsx', "import { Button } from '@/components/common/Button';"],
  ])('allows in %s: %s', async (file, code) => {
    expect(await complaints(file, code)).toEqual([]);
  });
});

it.each([
  ["const done = i18n.t('common.saved');", 1],
  ["const useSave = () => useWrite(save, { message: i18n.t('common.saved') });", 1],
  ["const useSave = () => useWrite(save, { onSuccess: () => toast(i18n.t('common.saved')) });", 0],
])('the linter refuses a text that is translated before it shows: %s', async (code, count) => {
  expect(await complaints('frontend/hooks/new.ts', code)).toHaveLength(count);
});
