export const Invite = (): null => null;
