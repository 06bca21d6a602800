import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PageAction } from '@/components/shared';

/** The gala's other pages. */
export function useGalaLinks(eventId: string): PageAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { eventId };
  return [
    { label: t('common.edit'), icon: 'edit', onPress: () => navigation.navigate('GalaEdit', params) },
    {
      label: t('common.nav.orders'),
      icon: 'receipt-long',
      onPress: () => navigation.navigate('Orders', params),
    },
    {
      label: t('orders.holds.title'),
      icon: 'event-seat',
      onPress: () => navigation.navigate('Holds', params),
    },
    {
      label: t('boxes.links.reports'),
      icon: 'insights',
      onPress: () => navigation.navigate('Reports', params),
    },
    {
      label: t('boxes.links.downloads'),
      icon: 'download',
      onPress: () => navigation.navigate('Downloads', params),
    },
    {
      label: t('boxes.links.board'),
      icon: 'sports-mma',
      onPress: () => navigation.navigate('Board', params),
    },
    {
      label: t('boxes.links.matchmakers'),
      icon: 'groups',
      onPress: () => navigation.navigate('Matchmakers', params),
    },
  ];
}
