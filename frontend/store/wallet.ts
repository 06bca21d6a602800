import type { Account } from '@csm/contract/schemas/accounts';
import type { Order } from '@csm/contract/schemas/orders';
import { create } from 'zustand';

import { orderKeys, orderPrefix, storage, type OrderKey } from '@/platform/storage';

export interface KeptOrder {
  order: Order;
  secret?: string;
  /** The fighter's code that it was placed with, for ordering again. */
  code?: string;
  /** The account that takes it along when it leaves the device. An order without one stays. */
  ownerId: string | null;
  keptAt: number;
}

/** This device's orders by id. They outlive the read cache, so that a ticket always opens at the door. */
export const useWallet = create<Record<string, KeptOrder>>(() => ({}));

export const keptOrders = (): KeptOrder[] => Object.values(useWallet.getState());

// A key for each order, so that two browser tabs never write over each other's tickets.
const keyOf = ({ order }: KeptOrder): OrderKey => `${orderPrefix}${order.id}`;

const parse = (json: string | null): KeptOrder[] => (json ? [JSON.parse(json) as KeptOrder] : []);

const readStored = async (): Promise<KeptOrder[]> =>
  (await Promise.all((await orderKeys()).map(storage.getItem))).flatMap(parse);

const show = (orders: KeptOrder[]): void =>
  useWallet.setState(Object.fromEntries(orders.map((kept) => [kept.order.id, kept])), true);

export const openWallet = async (): Promise<void> => show(await readStored());

/** Takes over what another browser tab has stored or removed. */
export const followStoredOrder = (key: OrderKey, json: string | null): void =>
  show([...keptOrders().filter((kept) => keyOf(kept) !== key), ...parse(json)]);

export async function keepOrder(kept: KeptOrder): Promise<void> {
  useWallet.setState({ [kept.order.id]: kept });
  // A full disk must not make a placed order look failed. The buyer has its link by mail.
  await storage.setItem(keyOf(kept), JSON.stringify(kept)).catch(() => undefined);
}

export async function dropOrders(dropped: (kept: KeptOrder) => boolean): Promise<void> {
  const known = keptOrders();
  show(known.filter((kept) => !dropped(kept)));
  // Another tab may have stored orders that this one has not heard of yet.
  const all = [...known, ...(await readStored())];
  await Promise.all(all.filter(dropped).map(keyOf).map(storage.removeItem));
}

export const hasNoOwner = ({ ownerId }: KeptOrder): boolean => ownerId === null;

/** A guest's order belongs to the account that has confirmed its address, here as on the server. */
export async function claimOrders({ id, email, emailVerified }: Account): Promise<void> {
  const own = keptOrders().filter(
    (kept) => emailVerified && hasNoOwner(kept) && kept.order.buyerEmail === email,
  );
  await Promise.all(own.map((kept) => keepOrder({ ...kept, ownerId: id })));
}
