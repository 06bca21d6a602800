import type { FighterInput, FighterProfile } from '@csm/contract/schemas/fighters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChangesSheet,
  type EditHandle,
  type FieldDescription,
  type Merge,
  mergeFields,
  mergeLists,
} from '@/components/forms/editing';
import { useFormat } from '@/i18n/use-format';

/** Photos never clash: the file of one that was removed is gone, and both sides' new ones are wanted. */
export const mergeProfile: Merge<FighterInput> = (base, mine, theirs) => {
  const { merged, changes } = mergeFields(base, mine, theirs);
  return {
    merged: { ...merged, photos: mergeLists(base.photos ?? [], mine.photos ?? [], theirs.photos ?? []) },
    changes: changes.map((change) => (change.name === 'photos' ? { ...change, clash: false } : change)),
  };
};

export function ProfileChanges({
  form,
}: {
  form: EditHandle<FighterProfile | null, FighterInput>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const gym = form.base?.gym;
  const words: Record<string, FieldDescription['inWords']> = {
    birthDate: format.day,
    weightKg: format.weight,
    gender: (gender: FighterInput['gender']) => t(`codes.gender.${gender}`),
    class: (code: FighterInput['class']) => t(`codes.class.${code}`),
    style: (style: NonNullable<FighterInput['style']>) => t(`codes.style.${style}`),
    gymId: (id: string) => (id === gym?.id ? gym.name : t('fighter.gym.other')),
    photos: (photos: string[]) => t('fighter.photos.count', { count: photos.length }),
  };

  function labelOf(name: keyof FighterInput): string {
    if (name === 'photos') return t('fighter.photos.title');
    return t(`fighter.field.${name}`);
  }

  return (
    <ChangesSheet
      form={form}
      describe={(name) => ({ label: labelOf(name as keyof FighterInput), inWords: words[name] })}
    />
  );
}
