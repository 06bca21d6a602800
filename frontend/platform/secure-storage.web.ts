/** A browser has no keychain. */
export { default as keychainStorage } from '@react-native-async-storage/async-storage';
