import { z } from 'zod';

/** A column by its heading, or by its number from 1. */
const column = z.union([z.string().min(1).max(100), z.int().min(1).max(200)]);

/** How to read a bank's table. */
export const bankLayout = z.object({ date: column, amount: column, text: z.array(column).max(20) });
export type BankLayout = z.infer<typeof bankLayout>;
