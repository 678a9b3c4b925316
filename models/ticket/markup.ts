/** HTML that is safe to insert as it is. Only the `markup` tag creates it. */
export interface Markup {
  readonly html: string;
}

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.html;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function markup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { html: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}

/** Renders typed text with its line breaks and in its own writing direction; null when empty. */
export function renderText(text: string | null | undefined): Markup | null {
  return text ? markup`<div class="text" dir="auto">${text}</div>` : null;
}
