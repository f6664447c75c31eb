import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { writeExport, type ExportedFile } from './files';

export const MAKES_PDF: boolean = true;

// In points.
const [LETTER, A4] = [
  { width: 612, height: 792 },
  { width: 595, height: 842 },
];
const USES_LETTER = /-(US|CA|MX|PH|PR|CL|CO|CR|GT|NI|PA|SV|VE|BZ)\b/;

/** For iOS. Android takes its margins from the page's own `@page` rule. */
// eslint-disable-next-line no-restricted-syntax -- these are the library's names for the edges of the paper
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Prints a page to a PDF, on the paper of the locale's region. `name` has no extension. */
export async function writeDocument(name: string, html: string, locale: string): Promise<ExportedFile> {
  const paper = USES_LETTER.test(locale) ? LETTER : A4;
  // Android would otherwise enlarge the text with the phone's text size.
  const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: 100 });
  // The library's file has a random name, which the receiver would see.
  return writeExport(`${name}.pdf`, await new File(uri).bytes());
}
