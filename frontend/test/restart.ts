import AsyncStorage from '@react-native-async-storage/async-storage';

/** Starts the app afresh over the same storage and keychain, and answers what it then holds. */
export async function restartApp() {
  const keychain = jest.requireMock('expo-secure-store');
  let app: any;
  jest.isolateModules(() => {
    jest.doMock('expo-secure-store', () => keychain);
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    const files = [
      'api/client',
      'session',
      'store/current-gym',
      'store/door',
      'store/preferences',
      'store/wallet',
    ];
    app = Object.assign({}, ...files.map((file) => jest.requireActual(`@/${file}`)));
  });
  await app.restoreSession();
  return {
    session: app.useSession.getState(),
    wallet: app.useWallet.getState(),
    door: app.useDoorPost.getState(),
    gym: app.useChosenGym.getState(),
    preferences: app.usePreferences.getState(),
    call: app.call,
  };
}

/** Everything that the app has stored outside the keychain. */
export const plainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
