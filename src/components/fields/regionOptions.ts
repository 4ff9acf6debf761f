import {data as currencies} from 'currency-codes';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import {getZoneCity, listTimeZones} from '../../domain/time/zoneNames';
import type {SelectOption} from './OptionSheet';

export const getTimeZoneOptions = once((): SelectOption[] =>
  sortBy(
    listTimeZones().map(({name, description, cities}) => ({
      value: name,
      label: getZoneCity(name),
      description,
      keywords: [name, ...cities],
    })),
    'label',
  ),
);

export const getCurrencyOptions = once((): SelectOption[] =>
  currencies.map(({code, currency, countries}) => ({
    value: code,
    label: code,
    description: currency,
    keywords: countries,
  })),
);
