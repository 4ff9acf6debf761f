import {zodResolver} from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import Sheet from '../../components/overlays/Sheet';
import RowGroup from '../../components/RowGroup';
import type {Space} from '../../domain/types';
import {useChangedFields} from '../../hooks/useChangedFields';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {selectSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {
  createSpace,
  previewTurnaround,
  updateSpace,
} from '../../store/spaces/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import ActionRow from '../Settings/ActionRow';
import ArchiveRow from './ArchiveRow';
import SpaceFields from './SpaceFields';
import {
  buildSpaceFormSchema,
  buildSpaceFormValues,
  type SpaceFormOutput,
} from './spaceForm';
import type {TurnaroundOffer} from './TurnaroundSheet';

type SpaceSheetProps = {
  /** Undefined for a new space. */
  space: Space | undefined;
  onOfferTurnaround: (offer: TurnaroundOffer) => void;
  onClose: () => void;
};

const SpaceSheet = ({space, onOfferTurnaround, onClose}: SpaceSheetProps) => {
  const overlay = useOverlay(onClose);
  const [spaceId] = useState(() => space?.id ?? generateUuid());
  const otherSpaces = useAppSelector(selectSpaces).filter(
    ({id}) => id !== spaceId,
  );
  const creation = useOperation(createSpace);
  const update = useOperation(updateSpace);
  const preview = useOperation(previewTurnaround);
  const pickChangedFields = useChangedFields();
  const form = useForm({
    resolver: zodResolver(buildSpaceFormSchema(otherSpaces, space)),
    defaultValues: buildSpaceFormValues(otherSpaces, space),
  });
  const {isDirty, isSubmitting} = form.formState;
  const unsavedReason = isDirty ? 'Save your changes first.' : undefined;

  const offerTurnaround = async (noOfferMessage: string): Promise<void> => {
    const result = await preview.run(spaceId);
    if (result.ok) {
      const {updatedCount, conflictingBookings} = result.value;
      overlay.close(() =>
        updatedCount + conflictingBookings.length > 0
          ? onOfferTurnaround({spaceId, ...result.value})
          : showToast(noOfferMessage),
      );
    }
  };

  const saveSpace = async (fields: SpaceFormOutput): Promise<void> => {
    const changes = space ? pickChangedFields(fields, space) : {};
    const result = await (space
      ? update.run(spaceId, changes)
      : creation.run(spaceId, fields));
    if (!result.ok) {
      return markRefusedFields(form, result);
    }
    const savedMessage = `${fields.name} saved`;
    if ('setupMinutes' in changes || 'cleanupMinutes' in changes) {
      await offerTurnaround(savedMessage);
    } else {
      overlay.close(() => showToast(savedMessage));
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title={space ? 'Edit space' : 'New space'}
      hasChanges={isDirty}
      footer={
        <OnlineButton
          label="Save space"
          onPress={form.handleSubmit(saveSpace)}
          isLoading={isSubmitting}
        />
      }>
      <SpaceFields control={form.control} isNew={!space} />
      {space && (
        <RowGroup>
          <ActionRow
            title="Apply times to future bookings"
            subtitle="You’ll see what changes first."
            icon={CalendarClock}
            disabledReason={unsavedReason && 'Offered when you save new times.'}
            isRunning={preview.isRunning && !isSubmitting}
            onPress={() => offerTurnaround('No future booking needs changing')}
          />
          <ArchiveRow
            space={space}
            overlay={overlay}
            disabledReason={unsavedReason}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

export default SpaceSheet;
