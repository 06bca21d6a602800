import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useHosts = create<Record<'dialog' | 'toast', string[]>>(() => ({ dialog: [], toast: [] }));

/**
 * Whether this host was mounted last. A phone draws nothing over an open modal from outside it, so each
 * dialog brings hosts of its own, and only the topmost speaks.
 */
export function useTopHost(kind: 'dialog' | 'toast'): boolean {
  const id = useId();
  useEffect(() => {
    useHosts.setState((hosts) => ({ [kind]: [...hosts[kind], id] }));
    return () => useHosts.setState((hosts) => ({ [kind]: hosts[kind].filter((host) => host !== id) }));
  }, [kind, id]);
  return useHosts((hosts) => hosts[kind].at(-1) === id);
}
