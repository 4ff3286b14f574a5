/** HTML that is safe to insert, because `html` escaped every string in it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | readonly Markup[] | null;

const SPECIAL_CHARACTERS = /[&<>"']/g;

function escapeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function serializeInterpolation(value: Interpolation | undefined): string {
  if (typeof value === 'string') return value.replace(SPECIAL_CHARACTERS, escapeCharacter);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return 'source' in value ? value.source : value.map((markup) => markup.source).join('');
}

/** A template tag that escapes strings, inserts markup unchanged and omits null. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index += 1) {
    source += literals[index] + serializeInterpolation(values[index]);
  }
  return { source };
}
