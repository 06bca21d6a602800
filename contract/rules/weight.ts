export const LIGHTEST_KG = 30;
export const HEAVIEST_KG = 200;

/** Weights are stored and compared in tenths of a kilo, which are whole numbers. */
export const toTenths = (kg: number): number => Math.round(kg * 10);

export const toKg = (tenths: number): number => tenths / 10;
