/** Amounts are decimal strings. Arithmetic runs on whole thousandths, which a number holds exactly. */
import memoize from 'lodash/memoize';
import type {DeviceLocale} from './locale';

type Separators = Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator'>;

export const toThousandths = (amount: string): number =>
  Math.round(Number(amount) * 1000);

/** Two decimal places, or three when the third is not zero, as the server writes them. */
export const fromThousandths = (thousandths: number): string =>
  (thousandths / 1000).toFixed(3).replace(/0$/, '');

const getCurrencyFormat = memoize(
  (currency: string, minimumFractionDigits: number) =>
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits: 3,
    }),
  (...parts) => parts.join(' '),
);

export const localizeSeparators = (
  englishText: string,
  separators: Separators,
): string =>
  englishText.replace(/[.,]/g, mark =>
    mark === '.' ? separators.decimalSeparator : separators.groupingSeparator,
  );

export const formatAmount = (
  amount: string,
  currency: string,
  separators: Separators,
): string => {
  const value = Number(amount);
  const format = getCurrencyFormat(currency, Number.isInteger(value) ? 0 : 2);
  return localizeSeparators(format.format(value), separators);
};

/** The text of an amount field that holds `amount`. */
export const toAmountText = (
  amount: string | null,
  {decimalSeparator}: Separators,
): string => (amount ?? '').replace(/\.0+$/, '').replace('.', decimalSeparator);

/**
 * Returns the amount that the user typed, or null when `text` is not one. A point or the locale's
 * separator starts the decimals; the locale's grouping separator counts only before three digits.
 */
export const parseAmountText = (
  text: string,
  {decimalSeparator, groupingSeparator}: Separators,
): string | null => {
  const [firstGroup, ...otherGroups] = text
    .replace(/\s/g, '')
    .split(groupingSeparator);
  const isGrouped =
    /^[1-9]\d{0,2}$/.test(firstGroup) &&
    otherGroups.every(group => /^\d{3}(\D|$)/.test(group));
  const decimalText = [firstGroup, ...otherGroups]
    .join(isGrouped ? '' : groupingSeparator)
    .replace(decimalSeparator, '.');
  return /^(\d{1,12}(\.\d{0,3})?|\.\d{1,3})$/.test(decimalText)
    ? fromThousandths(toThousandths(decimalText))
    : null;
};
