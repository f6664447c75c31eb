import { LIGHT } from '@/design/tokens';
import type { Locale } from '@/i18n/locale';
import type { Markup } from './markup';

/** For paper, so always light. Nothing depends on a colour or a fill, which a printer may leave out. */
export function pageStyle({ format }: Locale): Markup {
  const { text, secondary, brand, danger, hairline } = LIGHT;
  const digits = format.number(1) === '١' ? 'arabic-indic' : 'decimal';
  return {
    html: `
@page { margin: 14mm 13mm 16mm; @bottom-center { content: counter(page, ${digits}) " / " counter(pages, ${digits}); font: 8pt sans-serif; color: ${secondary} } }
@media screen { body { max-width: 60em; margin: 0 auto; padding: 24px 16px } }
html { -webkit-text-size-adjust: 100%; background: #fff }
body { font: 9.5pt/1.4 system-ui, sans-serif; color: ${text} }
@media print { body { margin: 0 } }
h1 { margin: 0 0 4pt; font-size: 20pt; color: ${brand} }
h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid }
p { margin: 0 0 3pt; overflow-wrap: anywhere }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
tr, .together { break-inside: avoid }
th, td { padding: 3.5pt 5pt; border-bottom: 0.5pt solid ${hairline}; text-align: start; vertical-align: top }
tr > :first-child { padding-inline-start: 0 }
tr > :last-child { padding-inline-end: 0 }
thead th { border-bottom: 1pt solid ${text}; font-size: 8.5pt; vertical-align: bottom }
small { display: block; font-size: 8pt; font-weight: normal; color: ${secondary}; white-space: normal }
.subject { font-size: 12pt; font-weight: bold }
.quiet { color: ${secondary} }
.dates { margin-top: 12pt }
.day { white-space: nowrap }
.amount { text-align: end }
td.amount { min-width: 7em; white-space: nowrap }
.status { min-width: 7.5em }
.typed { min-width: 6em; overflow-wrap: anywhere }
.bad { color: ${danger}; font-weight: bold }
.method { margin-top: 14pt; font-size: 8.5pt }
`,
  };
}
