import { clearScope, persistedStore } from './persisted';

export interface DoorPost {
  scannerCode: string | null;
  gala: { id: string; name: string } | null;
}

/** The door that this device serves. It lasts through a restart, in the middle of a queue. */
export const useDoorPost = persistedStore<DoorPost>('door', { scannerCode: null, gala: null });

export const leaveDoor = (): void => void clearScope('door');
