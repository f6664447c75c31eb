import { writeExport } from './files';
import type * as Phone from './print';

export const MAKES_PDF: typeof Phone.MAKES_PDF = false;

/** In a browser expo-print ignores the HTML and prints the app, so the page itself is the file. */
export const writeDocument: typeof Phone.writeDocument = async (name, html) =>
  writeExport(`${name}.html`, html);
