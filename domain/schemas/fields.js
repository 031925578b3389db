// The kinds of input that forms and requests share. A custom message is a problem code: see
// problems.js.
import * as z from 'zod';
import { knownZone, toIso } from '../time.js';
import { APP_LANGUAGES } from '../vocabulary.js';

// Control characters other than tab and line feed, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/u;

const text = (tidy, max) =>
  z
    .string()
    .overwrite(value => tidy(value.normalize('NFC')).trim())
    .max(max)
    .refine(value => !UNPRINTABLE.test(value), 'invalid_characters');

/** One line of text. Add `.min(1)` to require it. */
export const line = max => text(value => value.replace(/\s+/g, ' '), max);
export const paragraphs = max => text(value => value.replace(/\r\n?/g, '\n'), max);

/** One of `ids`, typed in any case. */
export const choice = ids =>
  z.preprocess(
    value => {
      const typed = typeof value === 'string' ? value.trim().toLowerCase() : value;
      return ids.find(known => known.toLowerCase() === typed) ?? value;
    },
    z.enum(ids, 'choose_one'),
  );

/** A language tag. Regions fold into the language, so "pt" and "pt-PT" both find "pt-BR". */
export const spokenLanguage = z
  .string()
  .trim()
  .regex(/^[a-zA-Z]{2,3}([-_][a-zA-Z0-9]{2,8}){0,2}$/, 'choose_one')
  .overwrite(tag => {
    const [language] = tag.toLowerCase().split(/[-_]/);
    return APP_LANGUAGES.find(known => known.split('-')[0] === language) ?? language;
  });

export const id = z.guid().toLowerCase();

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email('invalid_email'));

const inLivingMemory = value => value >= '1900' && value < '2200';

export const instant = z.iso
  .datetime({ offset: true, error: 'invalid_instant' })
  .refine(inLivingMemory, 'invalid_instant')
  .pipe(z.string().overwrite(toIso));

export const calendarDate = z
  .string()
  .trim()
  .min(1)
  .pipe(z.iso.date('invalid_date').refine(inLivingMemory, 'invalid_date'));

const TYPED_TIME = /^(\d{1,2})(?:[:.h]?(\d{2})|h)?(?:([ap])\.?m\.?)?$/;

// "9", "9:00", "9h", "09.00" and "9 am" all mean 09:00.
const tidyTime = typed => {
  const [, hours, minutes = '00', half] =
    TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  if (!hours || (half && hours > 12)) return typed;
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
};

export const wallTime = z
  .string()
  .overwrite(tidyTime)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid_time');

// Zone names are looked up in a plain object, where "constructor" and "__proto__" exist too.
const zoneNamed = name => (/^(?!constructor$)[a-z]/i.test(name) ? knownZone(name) : null);

export const timeZone = z
  .string()
  .trim()
  .max(64)
  .overwrite(name => zoneNamed(name) ?? name)
  .refine(zoneNamed, 'unknown_zone');

export const wholeNumberText = max =>
  z
    .string()
    .trim()
    .regex(/^\d{1,15}$/, 'invalid_number')
    .transform(Number)
    .pipe(z.int().max(max));

/** A query parameter that may be repeated. */
export const oneOrMany = (item, max) =>
  z.preprocess(value => (typeof value === 'string' ? [value] : value), z.array(item).max(max));

export const listOf = item => z.object({ items: z.array(item), next: z.string().nullable() });
