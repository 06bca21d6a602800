import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

const askers = new Set<string>();

export const asksForReturn = (routeKey: string): boolean => askers.has(routeKey);

/** While `wanted`, a sign-in comes back to this public screen instead of going Home. */
export function useSignInReturn(wanted: boolean): void {
  const { key } = useRoute();
  useEffect(() => {
    if (wanted) askers.add(key);
    return () => void askers.delete(key);
  }, [key, wanted]);
}
