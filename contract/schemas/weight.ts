import { z } from 'zod';

import { HEAVIEST_KG, LIGHTEST_KG, toKg, toTenths } from '../rules/weight';
import { says } from './common';

export const weightKg = z
  .number()
  .min(LIGHTEST_KG)
  .max(HEAVIEST_KG)
  .refine((kg) => Math.abs(toKg(toTenths(kg)) - kg) < 1e-9, says('oneDecimal'));
