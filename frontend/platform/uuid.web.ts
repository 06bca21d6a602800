import { v4 } from 'uuid';

/** Falls back on `getRandomValues` where `randomUUID` is missing: on plain http, where a demo may run. */
export const newUuid = (): string => v4();
