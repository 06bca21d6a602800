import { Login } from '@/screens/auth/Login';
import { SignUp } from '@/screens/auth/SignUp';
import { ForgotPassword } from '@/screens/auth/ForgotPassword';
import { ResetPassword } from '@/screens/auth/ResetPassword';

import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type AuthParams = {
  Login: undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  ResetPassword: { secret?: string } | undefined;
  Verify: { secret?: string } | undefined;
  Invite: { secret?: string } | undefined;
};

export const authTable: Table<AuthParams> = {
  Login: { path: 'login', component: Login, access: 'guest', bare: true },
  SignUp: { path: 'signup', component: SignUp, access: 'guest', bare: true },
  ForgotPassword: { path: 'forgot-password', component: ForgotPassword, access: 'public', bare: true },
  ResetPassword: { path: 'reset', component: ResetPassword, access: 'public', bare: true },
  Verify: { path: 'verify', component: lazyScreen('Verify'), access: 'account' },
  Invite: { path: 'invite', component: lazyScreen('Invite'), access: 'account' },
};
