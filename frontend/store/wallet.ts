import type { Order } from '@csm/contract/schemas/orders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { onAccountLeft } from './session';

interface KeptOrder {
  order: Order;
  secret?: string;
  /** The fighter's code that it was placed with, for ordering again. */
  code?: string;
  /** The account that takes it along at sign-out. A guest's order has none, and stays. */
  ownerId: string | null;
  keptAt: number;
}

// A key for each order, so that two browser tabs never write over each other's tickets.
const PREFIX = 'wallet:';

/** This device's orders by id. They outlive the read cache, so that a ticket always opens at the door. */
export const useWallet = create<Record<string, KeptOrder>>(() => ({}));

export async function keepOrder(kept: KeptOrder): Promise<void> {
  useWallet.setState({ [kept.order.id]: kept });
  // A full disk must not make a placed order look failed. The buyer has its link by mail.
  await AsyncStorage.setItem(PREFIX + kept.order.id, JSON.stringify(kept)).catch(() => undefined);
}

export async function dropOrders(dropped: (kept: KeptOrder) => boolean): Promise<void> {
  const staying = Object.values(useWallet.getState()).filter((kept) => !dropped(kept));
  useWallet.setState(byId(staying), true);
  // Another tab may have stored orders that this one never saw.
  const stored = await readStored();
  await AsyncStorage.multiRemove(stored.filter(dropped).map(({ order }) => PREFIX + order.id));
}

const byId = (orders: KeptOrder[]): Record<string, KeptOrder> =>
  Object.fromEntries(orders.map((kept) => [kept.order.id, kept]));

async function readStored(): Promise<KeptOrder[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const stored = await AsyncStorage.multiGet(keys);
  return stored.flatMap(([, json]) => (json ? [JSON.parse(json) as KeptOrder] : []));
}

export async function openWallet(): Promise<void> {
  useWallet.setState(byId(await readStored()), true);
}

onAccountLeft((accountId) => void dropOrders((kept) => kept.ownerId === accountId));
