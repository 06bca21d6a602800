import {
  downloadArchives,
  downloadBooks,
  downloadLists,
  type DownloadName,
  listFormats,
} from '@csm/contract/schemas/downloads';
import type { Gala } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, type IconName, Row } from '@/components/common';
import { ListRow, Loaded, Page } from '@/components/shared';
import { useArchiveSizes, useGalaFile } from '@/hooks/documents';
import { useGala } from '@/hooks/galas';
import type { ScreenProps } from '@/routing/types';

const icons = {
  gyms: 'fitness-center',
  fighters: 'sports-mma',
  attendance: 'fact-check',
  orders: 'receipt-long',
  payments: 'account-balance-wallet',
  photos: 'photo-library',
  songs: 'library-music',
} satisfies Record<string, IconName>;

interface FileProps {
  gala: Gala;
  title: string;
  name: DownloadName;
  disabled?: boolean;
}

function FileButton({ gala, title, name, disabled }: FileProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useGalaFile(gala.id, name);
  const extension = name.slice(-3);
  const format = extension.toUpperCase();
  return (
    <Button
      small
      writes
      variant="outline"
      icon="download"
      label={format}
      aria-label={t('reports.downloads.as', { title, format })}
      busy={isPending}
      disabled={disabled}
      onPress={() => mutate(`${title} - ${gala.name}.${extension}`)}
    />
  );
}

const lists = [
  ...downloadLists.map((list) => ({
    list,
    names: listFormats.map((format) => `${list}.${format}` as const),
  })),
  ...downloadBooks.map((list) => ({ list, names: [`${list}.csv` as const] })),
];

function Lists({ gala }: { gala: Gala }): ReactNode {
  const { t } = useTranslation();
  return lists.map(({ list, names }) => {
    const title = t(`reports.downloads.${list}.title`);
    const buttons = names.map((name) => <FileButton key={name} gala={gala} title={title} name={name} />);
    return (
      <Card key={list}>
        <ListRow
          icon={icons[list]}
          title={title}
          subtitle={t(`reports.downloads.${list}.holds`)}
          trailing={<Row>{buttons}</Row>}
        />
      </Card>
    );
  });
}

export function Downloads({ route }: ScreenProps<'Downloads'>): ReactNode {
  const { t } = useTranslation();
  const query = useGala(route.params.eventId);
  const sizes = useArchiveSizes(route.params.eventId);

  const archivesOf = (gala: Gala): ReactNode =>
    downloadArchives.map((archive) => {
      const title = t(`reports.downloads.${archive}.title`);
      const count = sizes.data?.[archive];
      const holds =
        count === 0
          ? t(`reports.downloads.${archive}.none`)
          : count && t('reports.downloads.files', { count });
      return (
        <Card key={archive}>
          <ListRow
            icon={icons[archive]}
            title={title}
            subtitle={holds || undefined}
            trailing={<FileButton gala={gala} title={title} name={`${archive}.zip`} disabled={count === 0} />}
          />
        </Card>
      );
    });

  return (
    <Page
      banner
      title={t('reports.downloads.title')}
      subtitle={query.data?.name}
      onRefresh={() => Promise.all([query.refetch(), sizes.refetch()])}
    >
      <Loaded query={query}>
        {(gala) => (
          <>
            <Lists gala={gala} />
            {archivesOf(gala)}
          </>
        )}
      </Loaded>
    </Page>
  );
}
