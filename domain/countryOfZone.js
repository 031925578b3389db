import { countriesOfZone } from './time.js';

// Zone data lists every country that shares a zone's clock (Asia/Tokyo: Australia and Japan), and
// none for the old names that browsers still report. Those are settled here, by name or by area.
const SETTLED = new Map(
  Object.entries({
    AR: [
      'America/Buenos_Aires',
      'America/Catamarca',
      'America/Cordoba',
      'America/Jujuy',
      'America/Mendoza',
    ],
    AU: ['Australia'],
    BR: ['Brazil'],
    CA: ['Canada', 'America/Toronto', 'America/Montreal'],
    CL: ['Chile'],
    DE: ['Europe/Berlin'],
    FR: ['Europe/Paris'],
    GB: ['GB', 'Europe/London', 'Europe/Belfast'],
    IE: ['Eire'],
    IN: ['Asia/Calcutta'],
    MX: ['Mexico'],
    NZ: ['NZ', 'Pacific/Auckland'],
    PT: ['Portugal'],
    US: ['US', 'America/Phoenix', 'America/Indianapolis', 'America/Louisville'],
    ZA: ['Africa/Johannesburg'],
  }).flatMap(([country, names]) => names.map(name => [name, country])),
);

/** The code of the country that a zone lies in, or null when that is not certain. */
export const countryOfZone = zone => {
  const [area] = zone.split('/');
  const listed = countriesOfZone(zone);
  return SETTLED.get(zone) ?? SETTLED.get(area) ?? (listed.length === 1 ? listed[0] : null);
};

/** False for UTC and its kin, which a device reports when it hides or does not know where it is. */
export const isPlace = zone => !/^(Etc\/|UTC$|GMT$)/.test(zone);
