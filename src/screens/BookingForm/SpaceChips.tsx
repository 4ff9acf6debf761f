import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import {selectActiveSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingForm} from './bookingFormSchema';

type SpaceChipsProps = {form: BookingForm};

const SpaceChips = ({form: {control}}: SpaceChipsProps) => {
  const {field} = useController({control, name: 'spaceId'});
  const spaces = useAppSelector(selectActiveSpaces);
  return (
    <ChipGroup>
      {spaces.map(space => (
        <Chip
          key={space.id}
          role="radio"
          label={space.name}
          dotColor={space.color}
          isSelected={space.id === field.value}
          onPress={() => field.onChange(space.id)}
        />
      ))}
    </ChipGroup>
  );
};

export default SpaceChips;
