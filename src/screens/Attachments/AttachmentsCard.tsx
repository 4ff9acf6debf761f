import unionBy from 'lodash/unionBy';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import UploadRow from '../../components/UploadRow';
import {canEditBooking} from '../../domain/permissions';
import type {Booking} from '../../domain/types';
import {useRemoteData} from '../../hooks/useRemoteData';
import {useWorkspace} from '../../hooks/useWorkspace';
import {loadAttachments} from '../../store/attachments/operations';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import AttachmentRow from './AttachmentRow';
import {useAttachmentUpload} from './useAttachmentUpload';

type AttachmentsCardProps = {booking: Booking};

/** Without files, renders nothing for a member who may not add any. */
const AttachmentsCard = ({booking}: AttachmentsCardProps) => {
  const canEdit = canEditBooking(useWorkspace().member, booking);
  const isOffline = useAppSelector(selectIsOffline);
  const {data, error, reload, updateData} = useRemoteData(
    loadAttachments,
    booking.id,
  );
  const attachments = data ?? [];
  const {attachFile, upload, isBusy} = useAttachmentUpload(
    booking.id,
    attachments.length,
    attachment => updateData(current => unionBy(current, [attachment], 'id')),
  );
  const hasLoadFailed = !data && error !== undefined && !isOffline;

  if (attachments.length === 0 && !canEdit && !hasLoadFailed) {
    return null;
  }
  const addButton = canEdit && (
    <TextButton
      label="Add file"
      isDisabled={isOffline || isBusy}
      onPress={attachFile}
    />
  );
  const retryButton = (
    <TextButton
      label="Retry"
      accessibilityLabel="Retry loading the attachments"
      onPress={reload}
    />
  );
  return (
    <Card>
      <SectionHeader
        title="Attachments"
        action={hasLoadFailed ? retryButton : addButton}
      />
      {(isOffline || hasLoadFailed) && (
        <AppText variant="detail" color="textMuted">
          {isOffline ? 'Files need a connection.' : 'Couldn’t load the files.'}
        </AppText>
      )}
      {data?.length === 0 && !upload && !isOffline && (
        <AppText variant="detail" color="textMuted">
          No contract, menu or plan yet.
        </AppText>
      )}
      {attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          canDelete={canEdit}
          onDeleted={() =>
            updateData((current = []) =>
              current.filter(({id}) => id !== attachment.id),
            )
          }
        />
      ))}
      {upload && <UploadRow upload={upload} />}
    </Card>
  );
};

export default AttachmentsCard;
