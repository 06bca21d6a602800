import type { Category, FightClass, Gender } from '../schemas/codes';
import { ADULT_AGE } from './age';
import { toKg, toTenths } from './weight';

export const corners = ['red', 'blue'] as const;
export type CornerName = (typeof corners)[number];

export const DEFAULT_ROUNDS = 3;

/** The mean to the nearest half kilo, halves up. Counted in whole tenths, where no fraction can tip it over. */
export const suggestedWeight = (redKg: number, blueKg: number): number =>
  toKg(Math.floor((toTenths(redKg) + toTenths(blueKg) + 5) / 10) * 5);

/** A minor never meets an adult. */
export const agesMayMeet = (...pair: [{ age: number | null }, { age: number | null }]): boolean =>
  new Set(pair.map(({ age }) => age !== null && age < ADULT_AGE)).size === 1;

export const boutWarnings = [
  'minor_against_adult',
  'red_over_weight',
  'blue_over_weight',
  'gender_differs',
  'class_differs',
  'category_differs',
  'red_licence_ends',
  'blue_licence_ends',
] as const;
export type BoutWarning = (typeof boutWarnings)[number];

interface Contestant {
  age: number | null;
  weightKg: number;
  gender: Gender | null;
  class: FightClass;
  category: Category;
  licenceRunsOut: boolean;
}

interface Bout extends Record<CornerName, Contestant> {
  maxWeightOn: boolean;
  matchWeightKg: number;
}

/** What a matchmaker should know about a bout. */
export function warningsFor({ red, blue, maxWeightOn, matchWeightKg }: Bout): BoutWarning[] {
  const applies: Record<BoutWarning, boolean> = {
    // Refused at pairing, but a new date or a corrected birth date can bring it about afterwards.
    minor_against_adult: red.age !== null && blue.age !== null && !agesMayMeet(red, blue),
    red_over_weight: maxWeightOn && red.weightKg > matchWeightKg,
    blue_over_weight: maxWeightOn && blue.weightKg > matchWeightKg,
    gender_differs: red.gender !== null && blue.gender !== null && red.gender !== blue.gender,
    class_differs: red.class !== blue.class,
    category_differs: red.category !== blue.category,
    red_licence_ends: red.licenceRunsOut,
    blue_licence_ends: blue.licenceRunsOut,
  };
  return boutWarnings.filter((warning) => applies[warning]);
}
