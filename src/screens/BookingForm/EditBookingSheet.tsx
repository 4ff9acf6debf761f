import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import type {ApiError} from '../../api/errors';
import SegmentedControl from '../../components/SegmentedControl';
import type {Slot} from '../../domain/conflicts';
import {canEditBooking} from '../../domain/permissions';
import {formatCount} from '../../domain/text';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {updateBooking} from '../../store/bookings/operations';
import {updateFollowing} from '../../store/series/operations';
import {markRefusedFields} from '../../utils/refusedFields';
import {showToast} from '../../utils/toast';
import ReloadNotice from '../BookingDetail/ReloadNotice';
import FollowingError from './FollowingError';
import FormFields from './FormFields';
import FormSheet from './FormSheet';
import ReloadSummary from './ReloadSummary';
import SaveButton from './SaveButton';
import {useEditForm} from './useEditForm';

const SCOPE_OPTIONS = [
  {value: 'single', label: 'Only this one'},
  {value: 'following', label: 'This and following'},
] as const;

type Scope = (typeof SCOPE_OPTIONS)[number]['value'];
type Failure = {error: ApiError; slot: Slot};

type EditBookingSheetProps = {booking: Booking; onClose: () => void};

const EditBookingSheet = ({booking, onClose}: EditBookingSheetProps) => {
  const overlay = useOverlay(onClose);
  const {member} = useWorkspace();
  const operations = {
    single: useOperation(updateBooking, ['version_mismatch']),
    following: useOperation(updateFollowing, ['version_mismatch']),
  };
  const [scope, setScope] = useState<Scope>('single');
  const [failure, setFailure] = useState<Failure | null>(null);
  const {editor, initial, original, getChanges, rebaseForm} = useEditForm(
    booking,
    scope === 'following',
  );
  const {form, slotCheck} = editor;

  const saveChanges = form.handleSubmit(async values => {
    const changes = getChanges(values);
    if (isEmpty(changes)) {
      overlay.close();
      return;
    }
    const result = await operations[scope].run(original.id, {
      ...changes,
      version: original.version,
    });
    if (result.ok) {
      const message = Array.isArray(result.value)
        ? `${formatCount(result.value.length, 'booking')} updated`
        : 'Booking updated';
      overlay.close(() => showToast(message));
    } else {
      setFailure({error: result.error, slot: slotCheck.slot});
      editor.scrollToTop();
      markRefusedFields(form, result);
    }
  });

  const handleReloaded = (latest: Booking): void => {
    rebaseForm(latest);
    setFailure(null);
    editor.scrollToTop();
  };

  return (
    <FormSheet
      overlay={overlay}
      title="Edit Booking"
      form={form}
      footer={
        failure?.error.code === 'version_mismatch' ? (
          <ReloadNotice bookingId={original.id} onReloaded={handleReloaded} />
        ) : (
          <SaveButton
            label="Save changes"
            slotCheck={slotCheck}
            isPermitted={canEditBooking(member, original)}
            isLoading={
              operations.single.isRunning || operations.following.isRunning
            }
            onPress={saveChanges}
          />
        )
      }>
      <FormFields editor={editor} isNew={false}>
        {original !== initial && (
          <ReloadSummary previous={initial} latest={original} />
        )}
        {original.seriesId !== null && (
          <SegmentedControl
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        )}
        {scope === 'following' &&
          failure &&
          isEqual(failure.slot, slotCheck.slot) &&
          !slotCheck.conflict && <FollowingError error={failure.error} />}
      </FormFields>
    </FormSheet>
  );
};

export default EditBookingSheet;
