import { z } from 'zod';

import type { FieldText } from '../locales/field-text';
import { readableForm, storedForm } from '../rules/address-forms';

/** Options for `.refine` that name the translated text shown under the field. */
export const says = (text: FieldText, path?: PropertyKey[]): { params: object; path?: PropertyKey[] } => ({
  params: { text },
  ...(path && { path }),
});

/** Text that PostgreSQL can store: it refuses NUL, and JSON columns refuse half a surrogate pair. */
const storable = z.string().refine((value) => !/[\0\p{Cs}]/u.test(value), says('characters'));

/** Free text of several lines, which may be empty. */
export const paragraphs = (max: number): z.ZodString => storable.trim().normalize('NFC').max(max);

/** One line that may be empty. */
export const optionalLine = (max: number): z.ZodString =>
  paragraphs(max).overwrite((value) => value.replace(/\s+/g, ' '));

export const line = (max: number): z.ZodString => optionalLine(max).min(1);

/** HTML's rule for an address, with a top-level domain, no stray dots, and a domain in any script. */
const addressPattern =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9\u0080-\uffff][a-z0-9\u0080-\uffff-]*\.)+([a-z\u0080-\uffff]{2,}|xn--[a-z0-9-]+)$/;

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, { abort: true })
  .overwrite(storedForm)
  .max(254)
  .check(z.email({ pattern: addressPattern }));

/** A stored address in a reply. */
export const shownAddress = z.string().overwrite(readableForm);

/** The database ignores an id's case, and the code that compares ids does not. */
export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date().refine((value) => value >= '1900', says('date'));

/** A day that has begun somewhere on earth, where clocks run up to 14 hours ahead of UTC. */
export const pastDay = day.refine(
  (value) => Date.parse(`${value}T00:00+14:00`) <= Date.now(),
  says('future'),
);

/** The wall clock at a venue, without an offset. The API sends it because phones convert zones unreliably. */
export const venueTime = z.iso.datetime({ local: true });

/** An amount in the currency's minor unit. */
export const cents = z.int().min(0).max(1_000_000_000);

/** The version of a record that the sender of a write saw. Without it, the write acts on whatever is there. */
export const seen = z.object({ version: z.int().optional() });
export type Seen = z.infer<typeof seen>;

/** A switch that is left out stays as it is, so that moving one cannot undo a change to another. */
export const someSwitchesOf = <Shape extends z.ZodRawShape>(
  switches: z.ZodObject<Shape>,
): z.ZodObject<{ -readonly [Name in keyof Shape]: z.ZodOptional<Shape[Name]> }> =>
  switches
    .partial()
    .refine(
      (given) => Object.keys(given).length > 0,
      says('required', Object.keys(switches.shape).slice(0, 1)),
    );

export const pageQuery = z.object({
  cursor: z.base64url().max(600).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** Keyed by the field's path, such as `ticketTypes.0.capacity`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
