/** HTML that is safe to insert, because `markup` escaped every string in it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | null;

/** An element with fixed attributes, which can be rendered around any content. */
export interface Element {
  render: (content: string | Markup) => Markup;
}

function escapeHtml(text: string): string {
  // On a large data URI, four substring searches are much faster than one regular expression.
  if (!(text.includes('&') || text.includes('<') || text.includes('>') || text.includes('"'))) {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/**
 * A template tag that escapes strings, inserts markup unchanged and omits null. Attribute values
 * need double quotes. Prettier would add whitespace to the text of a tag named `html`.
 */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index += 1) {
    const value = values[index];
    source += literals[index];
    if (typeof value === 'string') source += escapeHtml(value);
    else if (typeof value === 'number') source += value;
    else if (value) source += value.source;
  }
  return { source };
}

export function joinMarkup(parts: readonly Markup[]): Markup {
  // `Array.join` would copy the embedded fonts and images at every level of nesting.
  return { source: parts.reduce((source, part) => source + part.source, '') };
}

export function createElement(tagName: 'div' | 'p', attributes: Markup): Element {
  const openingTag = `<${tagName} ${attributes.source}>`;
  const closingTag = `</${tagName}>`;
  return {
    render(content) {
      const contentSource = typeof content === 'string' ? escapeHtml(content) : content.source;
      return { source: openingTag + contentSource + closingTag };
    },
  };
}
