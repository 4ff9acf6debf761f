import {getFirstWeekday, type IsoWeekday} from '../domain/calendar/periods';
import {usePlatformServices} from '../platform/PlatformContext';

export const useFirstWeekday = (): IsoWeekday =>
  getFirstWeekday(usePlatformServices().locale);
