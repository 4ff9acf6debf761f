import {useMemo, type ReactNode} from 'react';
import {formatAmount} from '../../domain/money';
import {createTimeFormatter} from '../../domain/time/timeFormatter';
import {FormatterContext, type Formatter} from '../../hooks/useFormatter';
import {usePlatformServices} from '../../platform/PlatformContext';
import {
  selectTimeZone,
  selectToday,
  selectWorkspace,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

type FormatterProviderProps = {children: ReactNode};

const FormatterProvider = ({children}: FormatterProviderProps) => {
  const {locale} = usePlatformServices();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(
    state => selectWorkspace(state)?.currency ?? locale.currency,
  );

  const formatter = useMemo(
    (): Formatter => ({
      ...createTimeFormatter(locale, timeZone, today),
      formatMoney: amount => formatAmount(amount, currency, locale),
    }),
    [locale, timeZone, today, currency],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
};

export default FormatterProvider;
