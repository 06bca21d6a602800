import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GalaCard } from '@/components/boxes/GalaCard';
import { Segments } from '@/components/common';
import { Notice, Page, PagedList } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useGalas } from '@/hooks/galas';
import { usePromoter } from '@/hooks/promoter';
import type { ScreenProps } from '@/routing/types';

const periods = ['coming', 'finished'] as const;

export function Galas({ navigation }: ScreenProps<'Galas'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const [when, setWhen] = useState<(typeof periods)[number]>('coming');
  const galas = useGalas(when, { polled: useIsFocused() });
  const promoter = usePromoter().data;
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
      subtitle={t('boxes.galas.subtitle')}
      actions={[create]}
    >
      <PagedList
        query={galas}
        columns={phone ? 1 : 2}
        keyOf={(gala) => gala.id}
        renderItem={(gala) => (
          <GalaCard gala={gala} onPress={() => navigation.navigate('Boxes', { eventId: gala.id })} />
        )}
        header={
          <>
            {promoter?.iban === null && (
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
            <Segments
              label={t('common.nav.galas')}
              options={periods.map((value) => ({ value, label: t(`boxes.galas.${value}`) }))}
              value={when}
              onChange={setWhen}
            />
          </>
        }
        empty={
          when === 'coming'
            ? {
                icon: 'stadium',
                title: t('boxes.galas.noneComing'),
                message: t('boxes.galas.firstStep'),
                action: create,
              }
            : { icon: 'flag', title: t('boxes.galas.noneFinished'), message: t('boxes.galas.finishedHint') }
        }
      />
    </Page>
  );
}
