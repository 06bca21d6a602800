import type { Gym } from '@csm/contract/schemas/gyms';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseAction, Empty, Loaded, Page, type PageProps } from '@/components/shared';
import { useCurrentGym, useMyGyms } from '@/hooks/gyms';
import type { ScreenProps, Screens } from '@/routing/types';
import { useChosenGym } from '@/store/current-gym';

import { NewGymSheet } from './NewGymSheet';

/** A link that names a gym makes it the current one, once. */
function useLinkedGym(): Gym | undefined {
  const navigation = useNavigation<ScreenProps<'GymHome'>['navigation']>();
  const gymId = useRoute<RouteProp<Screens, 'GymHome'>>().params?.gymId;
  useEffect(() => {
    if (!gymId) return;
    useChosenGym.setState({ gymId });
    navigation.setParams({ gymId: undefined });
  }, [gymId, navigation]);
  return useCurrentGym(gymId);
}

/** Hands a gym screen the current gym, and until there is one offers to create it. The child draws a `GymPage`. */
export function GymGate({
  title,
  children,
}: {
  title: string;
  children: (gym: Gym) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const query = useMyGyms();
  const gym = useLinkedGym();
  const [creating, setCreating] = useState(false);
  if (gym) return <Fragment key={gym.id}>{children(gym)}</Fragment>;
  return (
    <Page banner title={title} onRefresh={query.refetch}>
      <Loaded query={query}>
        {() => (
          <Empty
            icon="fitness-center"
            title={t('gym.none.title')}
            message={t('gym.none.message')}
            action={{
              label: t('gym.none.action'),
              icon: 'add',
              writes: true,
              onPress: () => setCreating(true),
            }}
          />
        )}
      </Loaded>
      {creating && <NewGymSheet onClose={() => setCreating(false)} />}
    </Page>
  );
}

/** A banner page that names the current gym, with a switch for someone who manages several. */
export function GymPage({ actions = [], ...page }: PageProps): ReactNode {
  const { t } = useTranslation();
  const gyms = useMyGyms().data ?? [];
  const current = useCurrentGym();
  const label = t('gym.switch');
  const switchGym = (): Promise<void> =>
    chooseAction(
      gyms.map(({ id, name }) => ({
        label: name,
        icon: id === current?.id ? 'check' : 'fitness-center',
        onPress: () => useChosenGym.setState({ gymId: id }),
      })),
      { title: label, icon: 'swap-horiz' },
    );
  return (
    <Page
      banner
      subtitle={current?.name}
      actions={[...actions, gyms.length > 1 && { label, icon: 'swap-horiz', onPress: switchGym }]}
      {...page}
    />
  );
}
