export const EventDetail = (): null => null;
