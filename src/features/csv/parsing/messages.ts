import { formatDecimal } from '@/domain/money';

const EXCERPT_LENGTH = 60;

export function formatLimit(limit: number): string {
  return formatDecimal(String(limit), 'en');
}

/** Returns the column's header and the start of the cell's text, as in `Cost “to be agreed”`. */
export function describeCell({ header, text }: { header: string; text: string }): string {
  const excerpt = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return `${header} “${excerpt}”`.replaceAll('\n', ' ');
}

export function describeMissingColumn(header: string): string {
  return `This file has no ${header} column. Give that column the heading “${header}”, save the file as “CSV UTF-8” and try again.`;
}
