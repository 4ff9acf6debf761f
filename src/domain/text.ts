import deburr from 'lodash/deburr';

/** `1 guest`, `2 guests` */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty parts with a middle dot. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');

/** Joins with no-break spaces, for a value that is misread when it wraps. */
export const joinUnbreakably = (...parts: (string | number)[]): string =>
  parts.join('\u00A0');

/** Lets an email address wrap before its `@`, through a zero-width space. For display only. */
export const addEmailBreak = (text: string): string =>
  text.replace('@', '\u200B@');

/** Removes letter case and accents, for matching typed text. */
export const foldText = (text: string): string =>
  deburr(text.normalize('NFD')).toLowerCase();

export const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
