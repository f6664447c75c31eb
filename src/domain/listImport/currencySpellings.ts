import { isCurrency } from '../money/currency';
import { signsOf } from '../money/currencyNames';
import { memoize } from '../shared/memoize';
import { toPlainDigits } from '../text/digits';

const SIGNS = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD MXN SGD COP CLP ARS',
    '¥': 'JPY CNY',
    kr: 'SEK NOK DKK',
    rs: 'INR PKR LKR NPR',
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₽': 'RUB',
    руб: 'RUB',
    '₩': 'KRW',
    '₺': 'TRY',
    tl: 'TRY',
    '₪': 'ILS',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    zł: 'PLN',
    'ر.س': 'SAR',
    'ج.م': 'EGP',
    'د.إ': 'AED',
    'د.ك': 'KWD',
    ريال: 'SAR QAR OMR',
    جنيه: 'EGP',
    درهم: 'AED MAD',
    دينار: 'KWD JOD BHD IQD',
    円: 'JPY',
    元: 'CNY',
    rmb: 'CNY',
    r$: 'BRL',
    us$: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    mx$: 'MXN',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

const tidy = (sign: string): string => toPlainDigits(sign).trim().replace(/\.$/, '').toLowerCase();

/** The currencies that a code or a sign can stand for. */
export function currenciesOf(sign: string): string[] {
  // As in "$ (USD)" or "EUR - Euro".
  const code = (
    /\(([A-Z]{3})\)$|^([A-Z]{3}) [-(]/.exec(sign)?.slice(1).find(Boolean) ?? tidy(sign)
  ).toUpperCase();
  return isCurrency(code) ? [code] : (SIGNS.get(tidy(sign)) ?? []);
}

const ownSigns = memoize((currency: string) => new Set(signsOf('en', currency).map(tidy)));

export const canMean = (sign: string, currency: string): boolean =>
  currenciesOf(sign).includes(currency) || ownSigns(currency).has(tidy(sign));

/** The code or sign in a header such as "Amount (USD)". A code must stand out, as "all" and "ALL BILLS" have one. */
export const signInHeader = (header: string): string | undefined =>
  toPlainDigits(header)
    .match(
      /[A-Z]{0,2}\$|[€£¥₹₽₩]|(?<= )(?:руб\.?|[Ee]uros?)$|\b[A-Z]{3}\b(?! [A-Z])|\([^()]{1,4}\)|_[A-Za-z]{3}$/g,
    )
    ?.map((found) => found.replace(/[()_]/g, ''))
    .find((sign) => currenciesOf(sign).length > 0);
