import type {RadioOption} from '../../components/RadioList';
import type {DateOrder, DecimalSeparator} from '../../domain/imports/options';

export const DATE_ORDER_OPTIONS: RadioOption<DateOrder>[] = [
  {
    value: 'dmy',
    label: 'Day first',
    description: 'For example, 03/04 is 3 April',
  },
  {
    value: 'mdy',
    label: 'Month first',
    description: 'For example, 03/04 is 4 March',
  },
];

export const DECIMAL_SEPARATOR_OPTIONS: RadioOption<DecimalSeparator>[] = [
  {value: '.', label: '1,250.50', description: 'A point before the decimals'},
  {value: ',', label: '1.250,50', description: 'A comma before the decimals'},
];
