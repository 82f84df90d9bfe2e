import { z } from 'zod';
import { field, notFound, readFields, valid } from '#core';

/** The fields of `shape` from a body or query, cleaned; or a 422 that names the bad ones. */
export const read = (shape, input) => valid(readFields(shape, input));

export const plainText = (pattern) =>
  z
    .string({ error: ({ input }) => (input == null ? 'required' : 'invalid') })
    .regex(pattern, 'invalid');

export const currency = plainText(/^[a-z]{3}$/i).toUpperCase();

export const PAGE = { after: field.optional(plainText(/^[!-~]{1,200}$/)) };

export const REASON = { reason: field.message };

/** An id from a path. One that cannot exist never reaches the database. */
export function knownId(id, what) {
  if (!field.id.safeParse(id).success) throw notFound(what);
  return id;
}

/** A number, or its digits as a form sends them. */
export const REVISION = {
  revision: z.preprocess(
    (value) => (typeof value === 'number' ? String(value) : value),
    plainText(/^\d{1,9}$/).transform(Number),
  ),
};
