import type { PassportStatus } from '@csm/contract/schemas/fighters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Grid, Text } from '@/components/common';
import { ExpiryCard } from '@/components/fighter/ExpiryCard';
import { BanNotice, standingLooks } from '@/components/fighter/Standing';
import { Empty, Loaded, Page } from '@/components/shared';
import { usePassport } from '@/hooks/fighter';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

function Papers({ passport, openProfile }: { passport: PassportStatus; openProfile: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deviceTime } = useFormat();
  const { licenceState, licenceValidUntil, licenceNumber, medicalStatus, bans, registryUpdatedAt } = passport;
  if (!licenceState || !licenceValidUntil) {
    return (
      <Empty
        icon="badge"
        tone={licenceNumber ? 'warning' : 'accent'}
        title={t('fighter.passport.none')}
        message={t(licenceNumber ? 'fighter.passport.unconfirmed' : 'fighter.passport.howToLink')}
        action={{ label: t('fighter.openProfile'), onPress: openProfile }}
      />
    );
  }
  const medical = standingLooks[medicalStatus];
  return (
    <>
      {bans.map((ban) => (
        <BanNotice key={ban.from} ban={ban} />
      ))}
      <ExpiryCard
        icon="badge"
        title={t('fighter.passport.licence')}
        subtitle={licenceNumber}
        state={licenceState}
        lastDay={licenceValidUntil}
        daysLeft={passport.licenceDaysLeft}
      />
      <Grid minWidth={300} gap="lg">
        <Card
          icon="monitor-heart"
          tone={medical.tone}
          title={t('fighter.field.medicalStatus')}
          trailing={<Badge {...medical} label={t(`codes.medical.${medicalStatus}`)} />}
        />
        {bans.length === 0 && (
          <Card
            icon="gavel"
            title={t('fighter.passport.bans')}
            trailing={<Badge {...standingLooks.valid} label={t('fighter.passport.noBans')} />}
          />
        )}
      </Grid>
      {!!registryUpdatedAt && (
        <Text variant="small" tone="muted" align="center">
          {t('fighter.passport.registryUpdated', { time: deviceTime(registryUpdatedAt) })}
        </Text>
      )}
    </>
  );
}

export function Passport({ navigation }: ScreenProps<'Passport'>): ReactNode {
  const { t } = useTranslation();
  const query = usePassport();
  return (
    <Page title={t('common.nav.passport')} subtitle={query.data?.name} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(passport) => (
          <Papers passport={passport} openProfile={() => navigation.navigate('FighterProfile')} />
        )}
      </Loaded>
    </Page>
  );
}
