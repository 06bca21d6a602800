import type { Device } from '@csm/contract/schemas/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { askToSignOut } from '@/components/account/sign-out';
import { Badge, Button } from '@/components/common';
import { confirm, Page, PagedList, RecordCard } from '@/components/shared';
import { useDevices, useSignOutDevices } from '@/hooks/accounts';
import { useFormat } from '@/i18n/use-format';

function DeviceCard({ device, onSignOut }: { device: Device; onSignOut: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = device.name || t('account.devices.unknown');
  const label = t('account.signOut.label');
  return (
    <RecordCard
      icon={/Android|iOS/.test(name) ? 'smartphone' : 'computer'}
      title={name}
      trailing={
        device.current && <Badge tone="accent" icon="check-circle" label={t('account.devices.current')} />
      }
      facts={[
        { caption: t('account.devices.since'), value: format.clock(device.signedInAt) },
        !device.current && { caption: t('account.devices.lastSeen'), value: format.clock(device.lastSeenAt) },
      ]}
      actions={[
        device.current
          ? { variant: 'outline', label: t('account.devices.here'), onPress: askToSignOut }
          : {
              variant: 'outline',
              label,
              'aria-label': `${label}: ${name}`,
              writes: true,
              onPress: onSignOut,
            },
      ]}
    />
  );
}

export function Devices(): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  const signOut = useSignOutDevices();
  const label = t('account.devices.everywhereElse');

  async function signOutOthers(): Promise<void> {
    const question = {
      title: label,
      message: t('account.devices.advice'),
      confirmLabel: t('account.signOut.label'),
    };
    if (await confirm({ ...question, icon: 'logout', danger: true })) signOut.mutate(undefined);
  }

  return (
    <Page
      width="narrow"
      scroll={false}
      title={t('account.devices.title')}
      foot={
        devices.items.length > 1 && (
          <Button writes variant="danger" label={label} busy={signOut.isPending} onPress={signOutOthers} />
        )
      }
    >
      <PagedList
        query={devices}
        keyOf={({ id }) => id}
        renderItem={(device) => <DeviceCard device={device} onSignOut={() => signOut.mutate(device.id)} />}
        empty={{ icon: 'devices', title: t('account.devices.title') }}
      />
    </Page>
  );
}
