import type { FighterInput, FighterProfile } from '@csm/contract/schemas/fighters';
import type { GymListing } from '@csm/contract/schemas/gyms';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Picture, Row } from '@/components/common';
import { FieldNote, SearchBox } from '@/components/forms';
import { ListRow, Notice, Sheet, ShortList } from '@/components/shared';
import { useGymSearch } from '@/hooks/gyms';

function GymSearchSheet({
  onPick,
  onClose,
}: {
  onPick: (gym: GymListing) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  return (
    <Sheet title={t('fighter.gym.find')} onClose={onClose}>
      <SearchBox label={t('gym.field.name')} onSearch={setQ} />
      <ShortList
        query={useGymSearch(q)}
        empty={{ icon: 'search-off', title: t('gym.notFound'), message: t('fighter.gym.notFound') }}
        renderItem={(gym) => (
          <ListRow
            key={gym.id}
            title={gym.name}
            subtitle={gym.address}
            leading={<Picture uri={gym.logoUrl} icon="fitness-center" fit="contain" size={44} />}
            onPress={() => onPick(gym)}
          />
        )}
      />
    </Sheet>
  );
}

interface GymCardProps {
  control: Control<FighterInput, unknown, FighterInput>;
  /** The gym of the profile that the edits started from. */
  saved: FighterProfile['gym'];
}

export function GymCard({ control, saved }: GymCardProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'gymId' });
  const [picked, setPicked] = useState<GymListing>();
  const [searching, setSearching] = useState(false);
  const joining = field.value && field.value !== saved?.id;
  const leaving = saved && field.value !== saved.id;
  const change = [
    leaving && t('fighter.gym.leaving', { gym: saved.name }),
    joining && t('fighter.gym.joining', { gym: picked?.name ?? t('fighter.gym.other') }),
  ].filter(Boolean);

  function pick(gym: GymListing): void {
    setPicked(gym);
    field.onChange(gym.id);
    setSearching(false);
  }

  return (
    <Card icon="fitness-center" title={saved?.name ?? t('fighter.gym.none')} subtitle={t('fighter.gym.hint')}>
      {saved &&
        (saved.state === 'active' ? (
          <Badge tone="accent" icon="check-circle" label={t('fighter.gym.active')} />
        ) : (
          <Badge tone="warning" icon="schedule" label={t('fighter.gym.pending')} />
        ))}
      {change.length > 0 && (
        <Notice
          message={change.join(' ')}
          action={{ label: t('common.cancel'), onPress: () => field.onChange(saved?.id ?? null) }}
        />
      )}
      <Row wrap>
        <Button
          small
          variant="outline"
          icon="search"
          label={t('fighter.gym.find')}
          onPress={() => setSearching(true)}
        />
        {saved && !leaving && (
          <Button small variant="quiet" label={t('fighter.gym.leave')} onPress={() => field.onChange(null)} />
        )}
      </Row>
      <FieldNote error={fieldState.error?.message} />
      {searching && <GymSearchSheet onPick={pick} onClose={() => setSearching(false)} />}
    </Card>
  );
}
