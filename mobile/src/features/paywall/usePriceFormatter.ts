import { useRegionalSettings } from '../../runtime';

/** Returns a function that formats a price for the device's region: "$39.99" or "39,99 €". */
export function usePriceFormatter(): (price: number, currencyCode: string) => string {
  const { locale } = useRegionalSettings();
  return (price, currency) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price);
}
