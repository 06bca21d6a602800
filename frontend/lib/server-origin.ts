import Constants from 'expo-constants';

// In development the API runs on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverOrigin = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`)
  .origin;
