import { finishesAt } from '@csm/contract/rules/gala-phase';
import { isOpen } from '@csm/contract/rules/order-money';
import type { Page } from '@csm/contract/schemas/common';
import type { Order, OrderInput } from '@csm/contract/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listOwnOrders, placeOrder, readOwnOrder } from '@/services/buying';
import { useAccount, useSession } from '@/store/session';
import { keepOrder, useWallet } from '@/store/wallet';

import { eventsKey } from './events';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const buyingKey = ['buying'] as const;
/** The wallet is their copy on the device. */
const meta = { stored: false };

/** A buyer who has just paid is watching, and a bank transfer takes days. */
export const pollDelay = (answers: number): number => Math.min(1000 * 1.4 ** answers, 30_000);

const isAhead = ({ event }: Order): boolean => finishesAt(event) > new Date();

const stillMatters = (order: Order): boolean => isAhead(order) && isOpen(order);

/** Call before asking the server, so that an answer which arrives after a sign-out is not kept. */
function keeper(): (order: Order, secret?: string, code?: string) => Promise<void> {
  const accountId = useSession.getState().account?.id ?? null;
  return async (order, secret, code) => {
    if (accountId && useSession.getState().holderId !== accountId) return;
    const known = useWallet.getState()[order.id];
    if (!known && !secret && !order.mine) return;
    // What a guest bought stays a guest's, also when they sign in later.
    const ownerId = known ? known.ownerId : order.mine ? accountId : null;
    await keepOrder({
      order,
      secret: secret ?? known?.secret,
      code: code ?? known?.code,
      ownerId,
      keptAt: Date.now(),
    });
  };
}

async function renew(orderId: string, secret?: string): Promise<Order> {
  const keep = keeper();
  const order = await readOwnOrder(orderId, secret);
  await keep(order, secret);
  return order;
}

export const usePlaceOrder = (): Write<OrderInput, Order> =>
  useWrite(
    async (input) => {
      const keep = keeper();
      const { secret, ...order } = await placeOrder(input);
      await keep(order, secret, input.fighterLinkCode || undefined);
      return order;
    },
    { invalidates: [eventsKey] },
  );

type OwnOrder = Pick<
  UseQueryResult<Order>,
  'data' | 'dataUpdatedAt' | 'error' | 'isEnabled' | 'isFetching' | 'refetch'
>;

/** The buyer's order: the wallet's copy at once, then the server's, polled while it is pending. */
export function useOwnOrder(orderId: string, linkSecret?: string): OwnOrder {
  const kept = useWallet((wallet) => wallet[orderId]);
  const signedIn = useAccount() !== null;
  const secret = linkSecret ?? kept?.secret;
  const query = useQuery({
    queryKey: [...buyingKey, orderId, secret],
    queryFn: () => renew(orderId, secret),
    // After a login has expired the server would refuse, and the refusal would hide the kept tickets.
    enabled: signedIn || secret !== undefined,
    refetchInterval: ({ state }) =>
      (state.data ?? kept?.order)?.status === 'pending' &&
      pollDelay(state.dataUpdateCount + state.errorUpdateCount),
    gcTime: 0,
    meta,
  });
  if (query.data || !kept) return query;
  return { ...query, data: kept.order, dataUpdatedAt: kept.keptAt };
}

async function readOwnPage(cursor?: string): Promise<Page<Order>> {
  const keep = keeper();
  const page = useSession.getState().account ? await listOwnOrders(cursor) : { items: [], next: null };
  const wallet = useWallet.getState();
  await Promise.all(
    page.items.filter((order) => stillMatters(order) || wallet[order.id]).map((order) => keep(order)),
  );
  const unlisted = Object.values(wallet).filter(
    ({ order, secret }) =>
      !cursor && secret && isAhead(order) && !page.items.some(({ id }) => id === order.id),
  );
  // One that cannot be renewed stays as it was kept.
  await Promise.allSettled(unlisted.map(({ order, secret }) => renew(order.id, secret)));
  return page;
}

/** The account's orders together with this device's. The nearest gala comes first, and what is over comes last. */
export function useOwnOrders(): Paged<Order> {
  const wallet = useWallet();
  const query = usePaged([...buyingKey, 'list', useAccount()?.id], readOwnPage, { meta });
  const orders = [
    ...query.items.filter(({ id }) => !wallet[id]),
    ...Object.values(wallet).map(({ order }) => order),
  ];
  const coming = orders.filter(stillMatters).sort((a, b) => a.event.startsAt.localeCompare(b.event.startsAt));
  const over = orders
    .filter((order) => !stillMatters(order))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const dataUpdatedAt =
    query.dataUpdatedAt || Math.max(0, ...Object.values(wallet).map(({ keptAt }) => keptAt));
  return { ...query, dataUpdatedAt, items: [...coming, ...over] };
}
