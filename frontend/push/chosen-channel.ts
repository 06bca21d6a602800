import { createLocalChannel } from './local-channel';
import type { PushChannel } from './push-channel';
import { createServerChannel } from './server-channel';

/** Set in a build with `EXPO_PUBLIC_PUSH=local`. */
export const localChannel = process.env.EXPO_PUBLIC_PUSH === 'local' ? createLocalChannel() : undefined;

export const pushChannel: PushChannel = localChannel ?? createServerChannel();
