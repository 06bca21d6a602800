import type {
  Account,
  AccountChanges,
  Device,
  EmailChange,
  LoginInput,
  MailedLink,
  PasswordChange,
  ResetInput,
  SignedIn,
  SignUpInput,
} from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { currentLanguage } from '@/i18n/i18n';
import { beginSession, refreshAccount, rememberAccount, signInBody, signOut, useAccount } from '@/session';
import { useTypedEmail } from '@/store/typed-email';

import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** Invalidate this after a call that changes the account and does not answer with it. */
export const accountKey = ['account'] as const;
const devicesKey = ['devices'] as const;
const linkKey = ['mailed-link'] as const;
const everyRead = [] as const;

/** Keeps the session's snapshot fresh: at start, on return to the app and when the connection is back. */
export function useAccountSync(refetchInterval?: number): void {
  const accountId = useAccount()?.id;
  useQuery({
    queryKey: [...accountKey, accountId],
    queryFn: refreshAccount,
    enabled: accountId !== undefined,
    refetchInterval,
  });
}

export const logIn = async (input: LoginInput): Promise<SignedIn> =>
  call('POST /auth/login', { body: await signInBody(input) });

function enter(reply: SignedIn): Promise<void> {
  useTypedEmail.setState({ email: '' });
  return beginSession(reply);
}

export const useLogIn = (): Write<LoginInput, SignedIn> => useWrite(logIn, { onSuccess: enter });

export const useSignUp = (): Write<SignUpInput, SignedIn> =>
  useWrite(
    async (input) =>
      call('POST /auth/signup', { body: await signInBody({ ...input, language: currentLanguage() }) }),
    { onSuccess: enter },
  );

export const useRequestReset = (): Write<string> =>
  useWrite((email) => call('POST /auth/reset', { body: { email } }));

/** What became of a confirmation or reset link. Asking uses nothing up. */
export const useMailedLink = (token: string): UseQueryResult<MailedLink> =>
  useQuery({
    queryKey: [...linkKey, token],
    queryFn: () => call('POST /auth/link', { body: { token } }),
    enabled: token !== '',
    gcTime: 0,
  });

export const useResetPassword = (): Write<ResetInput, SignedIn> =>
  useWrite(async (input) => call('POST /auth/reset/confirm', { body: await signInBody(input) }), {
    onSuccess: enter,
    invalidates: [linkKey],
    done: 'account.password.changed',
  });

export const useVerifyEmail = (): Write<string, Account> =>
  useWrite((token) => call('POST /auth/verify', { body: { token } }), {
    onSuccess: rememberAccount,
    invalidates: [accountKey, linkKey],
  });

export const useResendVerification = (): Write =>
  useWrite(() => call('POST /auth/verify/resend'), { invalidates: [accountKey], done: 'auth.verify.resent' });

export const useTakeRole = (): Write<Role, Account> =>
  useWrite((role) => call('POST /me/roles', { body: { role } }), { onSuccess: rememberAccount });

export const useRemoveRole = (): Write<Role, Account> =>
  useWrite((role) => call('DELETE /me/roles/:role', { params: { role } }), {
    onSuccess: rememberAccount,
    invalidates: [everyRead],
    done: 'account.home.removed',
  });

export const useChangeAccount = (): Write<AccountChanges, Account> =>
  useWrite((body) => call('PATCH /me', { body }), { onSuccess: rememberAccount, done: 'common.saved' });

export const useChangePassword = (): Write<PasswordChange> =>
  useWrite((body) => call('POST /me/password', { body }), {
    invalidates: [devicesKey, accountKey],
    done: 'account.password.changed',
  });

export const useChangeEmail = (): Write<EmailChange, Account> =>
  useWrite((body) => call('POST /me/email', { body }), { onSuccess: rememberAccount });

export const useCancelEmailChange = (): Write<string, Account> =>
  useWrite((email) => call('POST /me/email/cancel', { body: { email } }), {
    onSuccess: rememberAccount,
    invalidates: [accountKey],
    done: 'account.email.cancelled',
  });

export const useDeleteAccount = (): Write<string> =>
  useWrite((password) => call('DELETE /me', { body: { password } }), {
    onSuccess: signOut,
    done: 'account.delete.done',
  });

export const useDevices = (): Paged<Device> =>
  usePaged(devicesKey, (cursor) => call('GET /me/devices', { query: { cursor } }), {
    meta: { stored: true },
  });

/** One device by its id, or without an id all but this one. */
export const useSignOutDevices = (): Write<string | undefined> =>
  useWrite((id) => (id ? call('DELETE /me/devices/:id', { params: { id } }) : call('DELETE /me/devices')), {
    invalidates: [devicesKey],
    done: 'account.devices.signedOut',
  });
