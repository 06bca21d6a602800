import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface DoorPost {
  scannerCode: string | null;
  gala: { id: string; name: string } | null;
}

const unmanned: DoorPost = { scannerCode: null, gala: null };

/** The door that this device serves. It lasts through a restart, in the middle of a queue. */
export const useDoorPost = create<DoorPost>()(
  persist(() => unmanned, {
    name: 'door',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const leaveDoor = (): void => void useDoorPost.setState(unmanned);
