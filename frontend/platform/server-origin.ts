import Constants from 'expo-constants';

// In development the API runs on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
const address =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (__DEV__ ? `http://${developmentHost}:3000` : undefined);

if (!address) throw new Error('Build the app with EXPO_PUBLIC_SERVER_URL set to the address of its server.');

export const serverOrigin = new URL(address).origin;
