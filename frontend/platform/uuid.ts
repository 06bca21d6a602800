import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Hermes has no `crypto`. */
export const newUuid = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
