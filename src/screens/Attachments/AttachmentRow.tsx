import type {LucideIcon} from 'lucide-react-native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {AttachmentResponse} from '../../api/schema';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {MIN_TOUCH_SIZE, SPACING, type Tone} from '../../constants/theme';
import {formatFileSize} from '../../domain/files';
import {joinDetails} from '../../domain/text';
import {useFileDownload} from '../../hooks/useFileDownload';
import {useFormatter} from '../../hooks/useFormatter';
import {useOperation} from '../../hooks/useOperation';
import {useTheme} from '../../hooks/useTheme';
import {
  deleteAttachment,
  downloadAttachment,
} from '../../store/attachments/operations';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';

const getTileProps = (contentType: string): {icon: LucideIcon; tone: Tone} => {
  if (contentType.startsWith('image/')) {
    return {icon: FileImage, tone: 'info'};
  }
  return /spreadsheet|excel|csv|comma-separated/.test(contentType)
    ? {icon: FileSpreadsheet, tone: 'success'}
    : {icon: FileText, tone: 'primary'};
};

type AttachmentRowProps = {
  attachment: AttachmentResponse;
  canDelete: boolean;
  onDeleted: () => void;
};

const AttachmentRow = ({
  attachment,
  canDelete,
  onDeleted,
}: AttachmentRowProps) => {
  const {colors} = useTheme();
  const {formatDateTime} = useFormatter();
  const isOffline = useAppSelector(selectIsOffline);
  const download = useFileDownload(downloadAttachment);
  const deletion = useOperation(deleteAttachment);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {fileName, contentType, sizeBytes, createdAt} = attachment;
  const isBusy = download.isRunning || deletion.isRunning;

  const deleteFile = async (): Promise<void> => {
    if ((await deletion.run(attachment)).ok) {
      onDeleted();
      showToast('File deleted');
    }
  };

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          title={fileName}
          subtitle={
            download.isRunning
              ? 'Opening…'
              : joinDetails(
                  formatFileSize(sizeBytes),
                  formatDateTime(Date.parse(createdAt)),
                )
          }
          leading={<IconTile {...getTileProps(contentType)} />}
          trailing={null}
          isDisabled={isOffline || isBusy}
          onPress={() => download.run(attachment)}
        />
      </View>
      {isBusy && (
        <ActivityIndicator color={colors.textMuted} style={styles.spinner} />
      )}
      {canDelete && !isBusy && (
        <IconButton
          icon={Trash}
          label={`Delete ${fileName}`}
          variant="plain"
          isDisabled={isOffline}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this file?"
          message={`“${fileName}” will be gone for the whole team. This can’t be undone.`}
          confirmLabel="Delete file"
          onConfirm={deleteFile}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
};

export default AttachmentRow;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
  file: {flex: 1},
  spinner: {width: MIN_TOUCH_SIZE},
});
