export const ADULT_AGE = 18;

/** Whole years on `day`. Both are `YYYY-MM-DD`; someone born on 29 February ages on 1 March in other years. */
export const ageOn = (birthDate: string, day: string): number =>
  Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (day.slice(5) < birthDate.slice(5) ? 1 : 0);
