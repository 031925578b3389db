const formatters = new Map();

/** Whole amounts are shown without decimals. */
export const formatPrice = (cents, currency, language) => {
  const decimals = cents % 100 === 0 ? 0 : 2;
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
