import { type Registration, SONG_MEGABYTES } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, RecordCard } from '@/components/shared';
import { useChooseSong, useDownloadSong, useRemoveSong } from '@/hooks/registrations';

export function SongCard({ entry }: { entry: Registration }): ReactNode {
  const { t } = useTranslation();
  const choose = useChooseSong();
  const remove = useRemoveSong();
  const download = useDownloadSong();
  const hasSong = entry.songFormat !== null;

  async function askToRemove(): Promise<void> {
    const question = { title: t('board.song.removeQuestion'), confirmLabel: t('common.remove') };
    if (await confirm({ ...question, icon: 'music-off', danger: true })) remove.mutate(entry.id);
  }

  return (
    <RecordCard
      icon="music-note"
      title={t('board.song.title')}
      subtitle={hasSong ? t('board.song.received') : t('board.song.hint', { limit: SONG_MEGABYTES })}
      actions={[
        {
          label: t(hasSong ? 'board.song.replace' : 'board.song.upload'),
          icon: 'upload',
          variant: hasSong ? 'outline' : 'filled',
          writes: true,
          busy: choose.isPending,
          onPress: () => choose.mutate(entry.id),
        },
        hasSong && {
          label: t('board.song.download'),
          icon: 'download',
          variant: 'outline',
          busy: download.isPending,
          onPress: () => download.mutate(entry),
        },
        hasSong && { label: t('common.remove'), variant: 'danger', writes: true, onPress: askToRemove },
      ]}
    />
  );
}
