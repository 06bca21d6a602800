import type {
  Account,
  Device,
  EmailChange,
  LoginInput,
  PasswordChange,
  ResetInput,
  SignedIn,
  SignUpInput,
} from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import type { Page } from '@csm/contract/schemas/common';

import { api } from '@/api/http';

export const logIn = (input: LoginInput): Promise<SignedIn> => api.signIn('/auth/login', input);

export const signUp = (input: SignUpInput): Promise<SignedIn> => api.signIn('/auth/signup', input);

export const requestReset = (email: string): Promise<void> => api.post('/auth/reset', { email });

export const resetPassword = (input: ResetInput): Promise<SignedIn> =>
  api.signIn('/auth/reset/confirm', input);

export const verifyEmail = (token: string): Promise<Account> => api.post('/auth/verify', { token });

export const resendVerification = (): Promise<void> => api.post('/auth/verify/resend');

export const takeRole = (role: Role): Promise<Account> => api.post('/me/roles', { role });

export const changePassword = (input: PasswordChange): Promise<void> => api.post('/me/password', input);

export const changeEmail = (input: EmailChange): Promise<Account> => api.post('/me/email', input);

export const deleteAccount = (password: string): Promise<void> => api.delete('/me', { password });

export const listDevices = (cursor?: string): Promise<Page<Device>> =>
  api.get('/me/devices', { params: { cursor } });

export const signOutDevice = (id: string): Promise<void> => api.delete(`/me/devices/${id}`);

export const signOutOtherDevices = (): Promise<void> => api.delete('/me/devices');
