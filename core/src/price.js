/** The exponent comes with the price, since a locale's idea of a currency's decimals may differ. */
export const priceIn = (locale, { priceMinor, currency, exponent }) =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  }).format(priceMinor / 10 ** exponent);
