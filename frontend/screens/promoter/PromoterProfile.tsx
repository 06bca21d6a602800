export const PromoterProfile = (): null => null;
