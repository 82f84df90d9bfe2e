import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import i18n from '../i18n';

export function phoneCurrency() {
  const [{ currencyCode, regionCode }] = getLocales();
  // Browsers give a region but no currency.
  return currencyCode ?? countryToCurrency[regionCode] ?? 'USD';
}

export const deviceProfile = () => ({ locale: i18n.language, currency: phoneCurrency() });
