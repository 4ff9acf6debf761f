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
