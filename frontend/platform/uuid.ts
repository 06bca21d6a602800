import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser's own `randomUUID` is missing on plain http, where a demo may run. */
export const newUuid = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
