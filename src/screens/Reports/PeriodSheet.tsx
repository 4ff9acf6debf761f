import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import Sheet from '../../components/overlays/Sheet';
import {getMonthName, listYearMonths} from '../../domain/calendar/periods';
import type {LocalDate} from '../../domain/time/localDates';
import {useOverlay} from '../../hooks/useOverlay';

type PeriodSheetProps = {
  year: number;
  /** The first date of a month, or null for the whole year. */
  selectedMonth: LocalDate | null;
  onSelect: (month: LocalDate | null) => void;
  onClose: () => void;
};

/** The alternative to the chart's bars, which are narrower than a thumb. */
const PeriodSheet = ({
  year,
  selectedMonth,
  onSelect,
  onClose,
}: PeriodSheetProps) => {
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={`Totals for ${year}`}>
      <ChipGroup>
        {[null, ...listYearMonths(year)].map(month => (
          <Chip
            key={month}
            role="radio"
            label={month ? getMonthName(month) : 'Whole year'}
            isSelected={month === selectedMonth}
            onPress={() => {
              onSelect(month);
              overlay.close();
            }}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
};

export default PeriodSheet;
