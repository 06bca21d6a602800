/** Addresses in the app that mail and notifications point to. The navigation tables serve each one. */
export const links = {
  verify: (token: string): string => `/verify#${token}`,
  reset: (token: string): string => `/reset#${token}`,
  forgotPassword: (): string => '/forgot-password',
  invite: (token: string): string => `/invite#${token}`,
  inbox: (): string => '/inbox',
  notificationSettings: (): string => '/settings/notifications',
  fighterLink: (eventId: string, code: string): string => `/events/${eventId}?code=${code}`,
  order: (orderId: string, secret?: string): string => `/orders/${orderId}${secret ? `#${secret}` : ''}`,
  bout: (matchId: string, role: 'fighter' | 'gym_manager'): string =>
    `/${role === 'fighter' ? 'fighter' : 'gym'}/matches/${matchId}`,
  passport: (): string => '/fighter/passport',
  fighterProfile: (): string => '/fighter/profile',
  roster: (gymId: string, tab: 'pending' | 'active'): string => `/gym/roster?gymId=${gymId}&tab=${tab}`,
  entries: (eventId: string): string => `/gym/entries?eventId=${eventId}`,
  fightersWanted: (eventId: string): string => `/gym/wanted?eventId=${eventId}`,
  galas: (): string => '/promoter/galas',
  boxes: (eventId: string): string => `/promoter/galas/${eventId}/boxes`,
  board: (eventId: string): string => `/boards/${eventId}`,
  door: (scannerCode: string): string => `/door#${scannerCode}`,
  operator: (): string => '/operator',
};
