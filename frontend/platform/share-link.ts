import { Share } from 'react-native';

/** Opens the phone's share sheet. */
export const shareLink: ((message: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });
