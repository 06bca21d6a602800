export { refreshAccount, rememberAccount, switchLanguage, switchRole } from './account';
export { beginSession, restoreSession, signInBody, signOut, watchSession } from './lifecycle';
export {
  dismissEndNotice,
  onAccountLeft,
  onSessionEnd,
  useAccount,
  useEndNotice,
  useRole,
  useSession,
} from './state';
export { currentSignIn } from './tokens';
