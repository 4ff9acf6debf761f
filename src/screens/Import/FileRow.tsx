import FileText from 'lucide-react-native/icons/file-text';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import TextButton from '../../components/TextButton';

export type FileRowProps = {
  fileName: string;
  isBusy: boolean;
  onPickFile: () => void;
};

const FileRow = ({
  fileName,
  detail,
  isBusy,
  onPickFile,
}: FileRowProps & {detail?: string}) => (
  <ListRow
    title={fileName}
    subtitle={detail}
    leading={<IconTile icon={FileText} />}
    trailing={
      <TextButton
        label="Change"
        accessibilityLabel="Change file"
        isDisabled={isBusy}
        onPress={onPickFile}
      />
    }
  />
);

export default FileRow;
