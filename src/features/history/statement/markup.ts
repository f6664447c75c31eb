/** HTML that the app wrote. Any plain string is text, and is escaped on its way in. */
export interface Markup {
  html: string;
}

type Part = Markup | string | false | null | undefined | Part[];

function toHtml(part: Part): string {
  if (!part) return '';
  if (Array.isArray(part)) return part.map(toHtml).join('');
  return typeof part === 'string'
    ? part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)
    : part.html;
}

export const markup = (texts: TemplateStringsArray, ...parts: Part[]): Markup => ({
  html: texts.map((text, index) => text + toHtml(parts[index])).join(''),
});
