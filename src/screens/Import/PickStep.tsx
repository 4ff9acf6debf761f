import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import SpreadsheetIllustration from '../../assets/SpreadsheetIllustration';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import StackScreen from '../../components/StackScreen';
import UploadRow from '../../components/UploadRow';
import type {Upload} from '../../hooks/useUpload';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';

type PickStepProps = {
  errorText: string | undefined;
  upload: Upload | null;
  isBusy: boolean;
  onPickFile: () => void;
};

const PickStep = ({errorText, upload, isBusy, onPickFile}: PickStepProps) => (
  <StackScreen
    title="Import bookings"
    footer={
      <>
        {errorText !== undefined && !isBusy && (
          <Notice tone="danger" text={errorText} />
        )}
        {upload && <UploadRow upload={upload} />}
        <OnlineButton
          label={upload ? 'Reading your file…' : 'Choose a file'}
          icon={FileUp}
          isLoading={isBusy}
          onPress={onPickFile}
        />
      </>
    }>
    <OfflineBanner />
    <EmptyState
      illustration={<SpreadsheetIllustration />}
      title="Bring in your bookings"
      message="You check everything before it is saved, and no booking is added twice."
    />
    <RowGroup>
      <ListRow
        title="A spreadsheet (XLSX or CSV)"
        subtitle="One booking a row, with at least a date and a client name."
        leading={<IconTile icon={FileSpreadsheet} tone="success" />}
      />
      <ListRow
        title="A calendar (ICS)"
        subtitle="Exported from Google, Apple or Outlook. Unzip it first if it came as a ZIP."
        leading={<IconTile icon={CalendarDays} tone="info" />}
      />
    </RowGroup>
  </StackScreen>
);

export default PickStep;
