export const closedApp = undefined;
