import { finishesAt } from '@csm/contract/rules/gala-phase';
import { isOpen } from '@csm/contract/rules/order-money';
import type { Page } from '@csm/contract/schemas/common';
import type { Order, OrderInput, PlacedOrder } from '@csm/contract/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { call } from '@/api/client';
import { EarlierTryCounted } from '@/api/idempotency';
import { useAccount, useSession } from '@/session';
import { keepOrder, keptOrders, useWallet, type KeptOrder } from '@/store/wallet';

import { eventsKey } from './events';
import { refetchOn } from './shared/refetch-on';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** The wallet is the copy of these reads on the device. */
const ownOrdersKey = ['own-orders'] as const;
refetchOn(['payment'], ownOrdersKey);

const SLOWEST_POLL_MS = 30_000;

/** A buyer who has just paid is watching, and a bank transfer takes days. */
export const pollDelay = (answers: number): number => Math.min(1000 * 1.4 ** answers, SLOWEST_POLL_MS);

const stillMatters = (order: Order): boolean => isOpen(order) && finishesAt(order.event) > new Date();

/** The kept date of an open order says nothing, since its gala may have been postponed. */
const mayHaveChanged = ({ order, keptAt }: KeptOrder): boolean =>
  isOpen(order) || keptAt < finishesAt(order.event).getTime();

/** Call before asking the server, so that an answer which arrives after a sign-out is not kept. */
function keeper(): (order: Order, link?: Pick<KeptOrder, 'secret' | 'code'>) => Promise<void> {
  const accountId = useSession.getState().account?.id ?? null;
  return async (order, { secret, code } = {}) => {
    if (accountId && useSession.getState().holderId !== accountId) return;
    const known = useWallet.getState()[order.id];
    if (!known && !secret && !order.mine) return;
    await keepOrder({
      order,
      secret: secret ?? known?.secret,
      code: code ?? known?.code,
      ownerId: order.mine ? accountId : (known?.ownerId ?? null),
      keptAt: Date.now(),
    });
  };
}

const readOrder = (id: string, secret?: string): Promise<Order> =>
  call('GET /orders/:id', { params: { id }, headers: { 'order-secret': secret } });

export const usePlaceOrder = (): Write<OrderInput, Order> =>
  useWrite(
    async (body) => {
      const keep = keeper();
      async function keepPlaced({ secret, ...order }: PlacedOrder): Promise<Order> {
        await keep(order, { secret, code: body.fighterLinkCode || undefined });
        return order;
      }
      return call('POST /orders', { body }).then(keepPlaced, async (error: unknown) => {
        // The buyer is told to check that order, so it must be in My tickets.
        if (error instanceof EarlierTryCounted && error.reply) await keepPlaced(error.reply as PlacedOrder);
        throw error;
      });
    },
    { invalidates: [eventsKey] },
  );

/** Takes the token from the mailed link. The order is kept, since the mail may be read on another device. */
export const useConfirmOrder = (id: string): Write<string, Order> =>
  useWrite(
    async (token) => {
      const keep = keeper();
      const { secret, ...order } = await call('POST /orders/:id/confirm', {
        params: { id },
        body: { token },
      });
      await keep(order, { secret });
      return order;
    },
    { invalidates: [eventsKey, ownOrdersKey] },
  );

type OwnOrder = Pick<
  UseQueryResult<Order>,
  'data' | 'dataUpdatedAt' | 'error' | 'isEnabled' | 'isFetching' | 'refetch'
>;

/** The buyer's order: the wallet's copy at once, then the server's, polled for a payment or a cancellation. */
export function useOwnOrder(orderId: string, linkSecret?: string): OwnOrder {
  const kept = useWallet((wallet) => wallet[orderId]);
  const signedIn = useAccount() !== null;
  // Once the order has left the device, the link that this screen was opened with must not bring it back.
  const [keptWith, setKeptWith] = useState<string>();
  if (kept && keptWith !== linkSecret) setKeptWith(linkSecret);
  const secret = kept ? (linkSecret ?? kept.secret) : keptWith === linkSecret ? undefined : linkSecret;
  const query = useQuery({
    queryKey: [...ownOrdersKey, orderId, secret],
    async queryFn({ signal }) {
      const keep = keeper();
      const order = await readOrder(orderId, secret);
      if (!signal.aborted) await keep(order, { secret });
      return order;
    },
    // After a login has expired the server would refuse, and the refusal would hide the kept tickets.
    enabled: signedIn || secret !== undefined,
    refetchInterval({ state }) {
      const order = state.data ?? kept?.order;
      if (order?.status === 'pending') return pollDelay(state.dataUpdateCount + state.errorUpdateCount);
      return order !== undefined && stillMatters(order) && SLOWEST_POLL_MS;
    },
    gcTime: 0,
  });
  if (query.data || !kept) return query;
  return { ...query, data: kept.order, dataUpdatedAt: kept.keptAt };
}

async function readOwnPage(cursor?: string): Promise<Page<Order>> {
  const keep = keeper();
  const { account } = useSession.getState();
  const page = account ? await call('GET /me/orders', { query: { cursor } }) : { items: [], next: null };
  const wallet = useWallet.getState();
  await Promise.all(
    page.items.filter((order) => stillMatters(order) || wallet[order.id]).map((order) => keep(order)),
  );
  if (cursor) return page;
  const unlisted = keptOrders()
    .filter(mayHaveChanged)
    .filter(({ order, secret }) => (secret || account) && !page.items.some(({ id }) => id === order.id));
  // One that cannot be read stays as it was kept.
  await Promise.allSettled(
    unlisted.map(async ({ order, secret }) => keep(await readOrder(order.id, secret))),
  );
  return page;
}

/** Reads the account's orders and the device's open ones into the wallet, so that the door needs no network. */
export const useWalletSync = (): Paged<Order> =>
  usePaged([...ownOrdersKey, 'list', useAccount()?.id], readOwnPage);

/** The account's orders together with this device's. The nearest gala comes first, and what is over comes last. */
export function useOwnOrders(): Paged<Order> {
  const wallet = useWallet();
  const query = useWalletSync();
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
