import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

const returnRoutes = new Set<string>();

export const asksForReturn = (routeKey: string): boolean => returnRoutes.has(routeKey);

/** While `wanted`, a sign-in comes back to this public screen instead of going Home. */
export function useSignInReturn(wanted: boolean): void {
  const { key } = useRoute();
  useEffect(() => {
    if (wanted) returnRoutes.add(key);
    return () => void returnRoutes.delete(key);
  }, [key, wanted]);
}
