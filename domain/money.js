const formatters = new Map();

// Whole amounts are shown without decimals.
const decimalsOf = cents => (cents % 100 === 0 ? 0 : 2);

export const formatPrice = (cents, currency, language) => {
  const decimals = decimalsOf(cents);
  const key = `${language} ${currency} ${decimals}`;
  if (!formatters.has(key)) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formatters.set(
      key,
      new Intl.NumberFormat(language, { style: 'currency', currency, ...digits }),
    );
  }
  return formatters.get(key).format(cents / 100);
};

// Whole units, bare or in threes, then perhaps the cents after a mark of their own.
const TYPED_PRICE = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;
// A thousand in Brazil and little more than one in Britain, or the other way round.
const AMBIGUOUS_PRICE = /^\d{1,3}[.,]\d{3}$/;

/** Gives `{ cents }` for "120,50", "120.50" or "1.234,50", and otherwise `{ problem }`. */
export const parsePrice = typed => {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (AMBIGUOUS_PRICE.test(text)) return { problem: 'ambiguous_price' };
  const [, units, groupMark, decimalMark, decimals = ''] = TYPED_PRICE.exec(text) ?? [];
  if (!units || (groupMark && groupMark === decimalMark)) return { problem: 'invalid_price' };
  return { cents: Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
};

/** A price as someone would type it, for filling a field. */
export const priceAsTyped = (cents, language) =>
  new Intl.NumberFormat(language, {
    useGrouping: false,
    minimumFractionDigits: decimalsOf(cents),
  }).format(cents / 100);
