import { raw } from 'sql-template-tag';
import * as z from 'zod';

export const PAGE_SIZE = 20;
/** For LIMIT, where a parameter can have PostgreSQL plan the statement again on every call. */
export const PAGE_LIMIT = raw(String(PAGE_SIZE + 1));

const SEPARATOR = '\n';

/** The `after` parameter: the sort key of the last item seen, with a schema for each text part. */
export const cursor = (...parts) =>
  z
    .string()
    .max(400)
    .transform(text => Buffer.from(text, 'base64url').toString().split(SEPARATOR))
    .pipe(z.tuple(parts))
    .optional();

const asText = part => (part instanceof Date ? part.toISOString() : part);

/** Takes up to `size + 1` items; the extra one only shows that there is a next page. */
export const pageOf = (found, sortKeyOf, size = PAGE_SIZE) => ({
  items: found.slice(0, size),
  next:
    found.length > size
      ? Buffer.from(
          sortKeyOf(found[size - 1])
            .map(asText)
            .join(SEPARATOR),
        ).toString('base64url')
      : null,
});

export const wholeList = items => ({ items, next: null });
