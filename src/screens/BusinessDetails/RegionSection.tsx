import {useController} from 'react-hook-form';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import {
  describeCurrencyChange,
  describeTimeZoneChange,
} from '../../domain/regionChanges';
import {useFormatter} from '../../hooks/useFormatter';
import {useWorkspace} from '../../hooks/useWorkspace';
import {usePlatformServices} from '../../platform/PlatformContext';
import {selectToday} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import RegionFields from '../Onboarding/RegionFields';
import type {BusinessFormControl} from './businessForm';

type RegionSectionProps = {control: BusinessFormControl};

const RegionSection = ({control}: RegionSectionProps) => {
  const {workspace} = useWorkspace();
  const {locale} = usePlatformServices();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useController({control, name: 'timeZone'});
  const currency = useController({control, name: 'currency'});
  return (
    <>
      <RegionFields timeZone={timeZone} currency={currency} />
      {timeZone.field.value === workspace.timeZone ? (
        <AppText variant="detail" color="textMuted">
          Everyone sees times in this zone, wherever they are.
        </AppText>
      ) : (
        <Notice
          tone="warning"
          text={describeTimeZoneChange(
            {from: workspace.timeZone, to: timeZone.field.value},
            today,
            formatter,
          )}
        />
      )}
      {currency.field.value !== workspace.currency && (
        <Notice
          tone="warning"
          text={describeCurrencyChange(
            {from: workspace.currency, to: currency.field.value},
            locale,
          )}
        />
      )}
    </>
  );
};

export default RegionSection;
