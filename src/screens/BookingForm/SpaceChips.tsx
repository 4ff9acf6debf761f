import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import FieldError from '../../components/fields/FieldError';
import {joinDetails} from '../../domain/text';
import type {BookingForm} from './bookingFormSchema';
import type {SlotCheck} from './useSlotCheck';

type SpaceChipsProps = {form: BookingForm; slotCheck: SlotCheck};

const SpaceChips = ({form: {control}, slotCheck}: SpaceChipsProps) => {
  const {field} = useController({control, name: 'spaceId'});
  return (
    <>
      <ChipGroup>
        {slotCheck.spaces.map(space => (
          <Chip
            key={space.id}
            role="radio"
            label={joinDetails(space.name, space.archived && 'Archived')}
            dotColor={space.color}
            isSelected={space.id === field.value}
            onPress={() => field.onChange(space.id)}
          />
        ))}
      </ChipGroup>
      {!slotCheck.space && (
        <FieldError text="That space has been archived. Choose another." />
      )}
    </>
  );
};

export default SpaceChips;
