import DisabledReason from '../../components/DisabledReason';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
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

/** Says why it is disabled, since the cause may be scrolled out of view. */
const SaveButton = (props: SaveButtonProps) => {
  const {label, isLoading, onPress} = props;
  const isOffline = useAppSelector(selectIsOffline);
  const disabledReason = getDisabledReason(props);
  return (
    <>
      <OnlineButton
        label={label}
        offlineReason="Booking needs a connection."
        onPress={onPress}
        isDisabled={disabledReason !== null}
        isLoading={isLoading}
      />
      {disabledReason !== null && !isOffline && (
        <DisabledReason text={disabledReason} />
      )}
    </>
  );
};

export default SaveButton;
