import { useLiveFeed } from '@/api/live-feed';

import { useOnline } from './use-online';

type LiveStatus = 'live' | 'reconnecting' | 'offline';

/** A stream that opens but stays silent is `reconnecting`, so poll whenever this is not `live`. */
export function useLiveStatus(): LiveStatus {
  const open = useLiveFeed((feed) => feed.open);
  return useOnline() ? (open ? 'live' : 'reconnecting') : 'offline';
}
