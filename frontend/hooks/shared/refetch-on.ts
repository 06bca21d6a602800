import type { Subject } from '@csm/contract/schemas/codes';
import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';

const subjectsByKey = new Map<QueryKey, readonly Subject[]>();

/**
 * Names the notifications that outdate the reads under a key. Each subject's file does so beside its key, because one
 * list of all keys would bring every file into a guest's first load.
 */
export const refetchOn = (subjects: readonly Subject[], queryKey: QueryKey): void =>
  void subjectsByKey.set(queryKey, subjects);

/** Reads again, once each, what notifications of these subjects are about. */
export function refetchAbout(arrived: readonly Subject[]): void {
  for (const [queryKey, subjects] of subjectsByKey) {
    if (subjects.some((subject) => arrived.includes(subject)))
      void queryClient.invalidateQueries({ queryKey });
  }
}
