import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GalaCard } from '@/components/boxes/GalaCard';
import { Segments } from '@/components/common';
import { useWorkplaceAction } from '@/components/invitations/use-workplace-action';
import { Notice, Page, PagedList } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useGalas } from '@/hooks/galas';
import { usePromoter } from '@/hooks/promoter';
import type { ScreenProps } from '@/routing/types';
import { useMay, useWorkplace } from '@/store/workplace';

const periods = ['coming', 'finished'] as const;

export function Galas({ navigation }: ScreenProps<'Galas'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const [when, setWhen] = useState<(typeof periods)[number]>('coming');
  const galas = useGalas(when, { polled: useIsFocused() });
  const promoter = usePromoter().data;
  const { current } = useWorkplace();
  const switchPromoter = useWorkplaceAction();
  const manages = useMay('galas.manage');
  const ownsAccount = useMay('iban.change');
  const create = {
    label: t('boxes.galas.create'),
    icon: 'add',
    writes: true,
    onPress: () => navigation.navigate('GalaEdit'),
  } as const;

  return (
    <Page
      banner
      scroll={false}
      width="browse"
      title={t('common.nav.galas')}
      subtitle={
        current && current.role !== 'owner'
          ? `${current.name} · ${t(`account.team.${current.role}.name`)}`
          : t('boxes.galas.subtitle')
      }
      actions={[manages && create, switchPromoter ?? false]}
    >
      <PagedList
        query={galas}
        columns={phone ? 1 : 2}
        keyOf={(gala) => gala.id}
        renderItem={(gala) => (
          <GalaCard
            gala={gala}
            onPress={() => navigation.navigate(manages ? 'Boxes' : 'BoxOffice', { eventId: gala.id })}
          />
        )}
        header={
          <>
            {ownsAccount && promoter?.iban === null && (
              <Notice
                icon="account-balance"
                message={t('boxes.galas.needsIban')}
                action={{
                  label: t('boxes.galas.addIban'),
                  onPress: () => navigation.navigate('PromoterProfile'),
                }}
              />
            )}
            {!!promoter?.iban && !promoter.approved && (
              <Notice icon="hourglass-top" message={t('boxes.galas.needsApproval')} />
            )}
            {manages && (
              <Segments
                label={t('common.nav.galas')}
                options={periods.map((value) => ({ value, label: t(`boxes.galas.${value}`) }))}
                value={when}
                onChange={setWhen}
              />
            )}
          </>
        }
        empty={
          when === 'coming'
            ? {
                icon: 'stadium',
                title: t('boxes.galas.noneComing'),
                message: t(manages ? 'boxes.galas.firstStep' : 'account.team.noGalas'),
                action: manages ? create : undefined,
              }
            : { icon: 'flag', title: t('boxes.galas.noneFinished'), message: t('boxes.galas.finishedHint') }
        }
      />
    </Page>
  );
}
