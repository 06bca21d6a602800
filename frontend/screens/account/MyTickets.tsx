export const MyTickets = (): null => null;
