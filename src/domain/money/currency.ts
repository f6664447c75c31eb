const words = (text: string): string[] => text.trim().split(/\s+/);

// ISO 4217. Intl's own digits differ from it for several currencies, and between phones.
const NO_DECIMALS = new Set(words('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'));
const THREE_DECIMALS = new Set(words('BHD IQD JOD KWD LYD OMR TND'));
const UNUSED_DECIMALS = new Set(words('AFN ALL COP HUF IDR IQD IRR KPW LAK LBP MGA MMK PKR SOS SYP YER'));

/** Most codes start with the region that uses them. */
const NATIONAL_CURRENCIES = words(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
  CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL
  HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD
  MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR
  PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP
  TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST YER ZAR ZMW ZWG`);

const SHARED_CURRENCIES: Record<string, string> = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
  AUD: 'CC CX KI NF NR TV',
  NZD: 'CK NU PN TK',
  GBP: 'GG IM JE',
  DKK: 'FO GL',
  CHF: 'LI',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'SJ',
};

export const CURRENCIES: readonly string[] = [
  ...new Set([...NATIONAL_CURRENCIES, ...Object.keys(SHARED_CURRENCIES)]),
].sort();

export const isCurrency = (code: string): boolean => CURRENCIES.includes(code);

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.has(currency)) return 0;
  return THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** Its minor unit is stored and exported like any other, but nobody pays in it. */
export const hasUnusedDecimals = (currency: string): boolean => UNUSED_DECIMALS.has(currency);

/** Regions in neither table use the US dollar. */
export const currencyOfRegion = (region: string): string =>
  Object.keys(SHARED_CURRENCIES).find((code) => SHARED_CURRENCIES[code]?.split(' ').includes(region)) ??
  NATIONAL_CURRENCIES.find((code) => code.slice(0, 2) === region) ??
  'USD';
