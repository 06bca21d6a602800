import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorEntry } from '@/components/door/DoorEntry';
import { DoorGalas } from '@/components/door/DoorGalas';
import { Turnstile } from '@/components/door/Turnstile';
import { confirm, Page } from '@/components/shared';
import { useDoor } from '@/hooks/door';
import type { ScreenProps } from '@/routing/types';
import { leaveDoor, useDoorPost } from '@/store/door';

export function Door({ route }: ScreenProps<'Door'>): ReactNode {
  const { t } = useTranslation();
  const post = useDoor(route.params?.secret);
  const { scannerCode, gala } = post ?? {};

  async function leave(): Promise<void> {
    const label = t('door.leave.label');
    if (
      await confirm({ title: label, message: t('door.leave.message'), confirmLabel: t('door.leave.confirm') })
    )
      leaveDoor();
  }

  return (
    <Page
      width="narrow"
      title={t('door.title')}
      subtitle={gala?.name}
      actions={[
        !!gala && {
          icon: 'swap-horiz',
          label: t('door.galas.change'),
          onPress: () => useDoorPost.setState({ gala: null }),
        },
        !!scannerCode && { icon: 'logout', label: t('door.leave.label'), onPress: leave },
      ]}
    >
      {post && !scannerCode && <DoorEntry />}
      {!!scannerCode &&
        (gala ? (
          <Turnstile key={gala.id} scannerCode={scannerCode} eventId={gala.id} />
        ) : (
          <DoorGalas scannerCode={scannerCode} />
        ))}
    </Page>
  );
}
