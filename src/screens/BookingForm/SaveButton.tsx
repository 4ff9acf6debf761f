import OnlineButton from '../Common/OnlineButton';
import type {SlotCheck} from './useSlotCheck';

type SaveButtonProps = {
  label: string;
  slotCheck: Pick<SlotCheck, 'space' | 'timeError' | 'conflict'>;
  isPermitted: boolean;
  isLoading: boolean;
  onPress: () => void;
};

const getDisabledReason = ({
  isPermitted,
  slotCheck: {space, timeError, conflict},
}: SaveButtonProps): string | null => {
  if (!isPermitted) {
    return 'You no longer have permission to save this.';
  }
  if (timeError) {
    return 'Check the start and end to save.';
  }
  return conflict || !space ? 'Choose a free time or space to save.' : null;
};

const SaveButton = (props: SaveButtonProps) => (
  <OnlineButton
    label={props.label}
    offlineReason="Booking needs a connection."
    disabledReason={getDisabledReason(props)}
    onPress={props.onPress}
    isLoading={props.isLoading}
  />
);

export default SaveButton;
