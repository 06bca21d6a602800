import type {
  Account,
  AccountChanges,
  Device,
  EmailChange,
  LoginInput,
  PasswordChange,
  ResetInput,
  SignedIn,
  SignUpInput,
} from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';

import { currentLanguage } from '@/i18n/i18n';
import * as accounts from '@/services/accounts';
import { changeAccount } from '@/services/session';
import { useTypedEmail } from '@/store/typed-email';

import { accountKey, beginSession, rememberAccount, signOut } from './session';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const devicesKey = ['devices'] as const;

function enter(reply: SignedIn): Promise<void> {
  useTypedEmail.setState({ email: '' });
  return beginSession(reply);
}

export const useLogIn = (): Write<LoginInput, SignedIn> => useWrite(accounts.logIn, { onSuccess: enter });

export const useSignUp = (): Write<SignUpInput, SignedIn> =>
  useWrite((input) => accounts.signUp({ ...input, language: currentLanguage() }), { onSuccess: enter });

export const useRequestReset = (): Write<string> => useWrite(accounts.requestReset);

export const useResetPassword = (): Write<ResetInput, SignedIn> =>
  useWrite(accounts.resetPassword, { onSuccess: enter, done: 'account.password.changed' });

export const useVerifyEmail = (): Write<string, Account> =>
  useWrite(accounts.verifyEmail, { onSuccess: rememberAccount, invalidates: [accountKey] });

export const useResendVerification = (): Write =>
  useWrite(accounts.resendVerification, { invalidates: [accountKey], done: 'auth.verify.resent' });

export const useTakeRole = (): Write<Role, Account> =>
  useWrite(accounts.takeRole, { onSuccess: rememberAccount });

export const useChangeAccount = (): Write<AccountChanges, Account> =>
  useWrite(changeAccount, { onSuccess: rememberAccount, done: 'common.saved' });

export const useChangePassword = (): Write<PasswordChange> =>
  useWrite(accounts.changePassword, {
    invalidates: [devicesKey, accountKey],
    done: 'account.password.changed',
  });

export const useChangeEmail = (): Write<EmailChange, Account> =>
  useWrite(accounts.changeEmail, { onSuccess: rememberAccount });

export const useDeleteAccount = (): Write<string> =>
  useWrite(accounts.deleteAccount, { onSuccess: signOut, done: 'account.delete.done' });

export const useDevices = (): Paged<Device> => usePaged(devicesKey, accounts.listDevices);

/** One device by its id, or without an id all but this one. */
export const useSignOutDevices = (): Write<string | undefined> =>
  useWrite((id) => (id ? accounts.signOutDevice(id) : accounts.signOutOtherDevices()), {
    invalidates: [devicesKey],
    done: 'account.devices.signedOut',
  });
