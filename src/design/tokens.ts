export const LIGHT = {
  page: '#FBFAF6',
  card: '#FFFFFF',
  tint: '#EFF5EF',
  brand: '#006C4C',
  onBrand: '#FFFFFF',
  brandSoft: '#D7F6E4',
  due: '#A84900',
  dueSoft: '#FFF0E2',
  danger: '#BA1A1A',
  dangerSoft: '#FFEDEA',
  text: '#1B1C1A',
  secondary: '#464A46',
  faint: '#666C66',
  hairline: '#DDE3DC',
  outline: '#868D86',
  bar: '#006B4F',
  onBar: '#FFFFFF',
  toast: '#26302A',
  onToast: '#F1F5F1',
  toastAction: '#73DDA9',
  scrim: '#00000073',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  page: '#0F1512',
  card: '#161D19',
  tint: '#24322B',
  brand: '#73DDA9',
  onBrand: '#003824',
  brandSoft: '#064E38',
  due: '#FFB77C',
  dueSoft: '#5D2B00',
  danger: '#FFB4AB',
  dangerSoft: '#52191A',
  text: '#E2E8E2',
  secondary: '#C2CAC3',
  faint: '#9AA49C',
  hairline: '#38433C',
  outline: '#717D74',
  bar: '#006B4F',
  onBar: '#FFFFFF',
  toast: '#E2E8E2',
  onToast: '#1B1C1A',
  toastAction: '#006C4C',
  scrim: '#000000A6',
};

export const SPACE = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 10, medium: 16, large: 24, pill: 999 } as const;

export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 720;
export const TAB_BAR_HEIGHT = 65;
/** With large text on a narrow screen, the tabs are two rows of words. */
export const TALL_TAB_BAR_HEIGHT = 97;

/** `maxScale` is how far each grows with the system's text size. Large type needs less to stay legible. */
export const TYPE = {
  figure: { size: 32, weight: '700', maxScale: 1.25 },
  title: { size: 28, weight: '700', maxScale: 1.25 },
  total: { size: 22, weight: '700', maxScale: 1.6 },
  section: { size: 20, weight: '700', maxScale: 1.5 },
  bar: { size: 20, weight: '700', maxScale: 1.1 },
  barAction: { size: 16, weight: '600', maxScale: 1.1 },
  emphasis: { size: 17, weight: '600', maxScale: 1.8 },
  strong: { size: 16, weight: '600', maxScale: 2 },
  body: { size: 16, weight: '400', maxScale: 2 },
  label: { size: 14, weight: '600', maxScale: 2 },
  caption: { size: 13, weight: '400', maxScale: 2 },
  captionStrong: { size: 13, weight: '600', maxScale: 2 },
  tab: { size: 11, weight: '600', maxScale: 1.8 },
  /** Chart axes and weekday letters, which have no room to grow. */
  fixed: { size: 11, weight: '600', maxScale: 1 },
} as const;

export type TypeName = keyof typeof TYPE;
