import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (changed: () => void): (() => void) => onlineManager.subscribe(changed);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether our server can be reached. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
