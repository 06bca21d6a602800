import { create } from 'zustand';

/** What was typed on one sign-in screen, for the next. Not a route param, which would show in the address. */
export const useTypedEmail = create<{ email: string }>(() => ({ email: '' }));
