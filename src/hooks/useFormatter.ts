import {createContext, useContext} from 'react';
import type {TimeFormatter} from '../domain/time/timeFormatter';

export type Formatter = TimeFormatter & {
  /** Formats a decimal string in the workspace's currency. */
  formatMoney: (amount: string) => string;
};

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats for the device's locale and the active workspace's zone and currency. */
export const useFormatter = (): Formatter => {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterContext provider');
  }
  return formatter;
};
