import { namedLicenceOf } from '@csm/contract/rules/folding';
import type { FighterInput, FighterProfile } from '@csm/contract/schemas/fighters';

import { confirm } from '@/components/shared';
import { i18n } from '@/i18n/i18n';

/** Asks before a save that names another licence than the linked one, or none. Any other save may go ahead. */
export async function confirmUnlinking(saved: FighterProfile | null, input: FighterInput): Promise<boolean> {
  if (!saved?.passportLinked || namedLicenceOf({ ...saved, ...input }) === namedLicenceOf(saved)) return true;
  return confirm({
    danger: true,
    icon: 'link-off',
    title: i18n.t('fighter.unlink.title', { licenceNumber: saved.licenceNumber || saved.vaNumber }),
    message: i18n.t('fighter.unlink.message'),
    confirmLabel: i18n.t('fighter.unlink.action'),
  });
}
