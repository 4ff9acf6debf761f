import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {ImportResponse} from '../../api/schema';
import SpreadsheetIllustration from '../../assets/SpreadsheetIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SectionHeader from '../../components/SectionHeader';
import StackScreen from '../../components/StackScreen';
import {getRowNoun} from '../../domain/imports/rowTexts';
import {needsCorrection, summarizeResult} from '../../domain/imports/summaries';
import {formatCount} from '../../domain/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import ImportRowList from './ImportRowList';

type ResultStepProps = {report: ImportResponse; onRestart: () => void};

const ResultStep = ({report, onRestart}: ResultStepProps) => {
  const navigation = useNavigation();
  const summary = summarizeResult(report);
  const rowNoun = getRowNoun(report);
  const rejectedRows = report.rows.filter(needsCorrection);
  useAnnouncement(summary.title);
  return (
    <StackScreen
      title="Import bookings"
      hasOwnScrolling
      footer={
        <Button
          label="Open Calendar"
          icon={CalendarDays}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Calendar'}, {pop: true})
          }
        />
      }>
      <ImportRowList
        rows={rejectedRows}
        rowNoun={rowNoun}
        header={
          <>
            <EmptyState illustration={<SpreadsheetIllustration />} {...summary}>
              <Button
                label="Import another file"
                variant="secondary"
                onPress={onRestart}
              />
            </EmptyState>
            {rejectedRows.length > 0 && (
              <SectionHeader
                title="To correct"
                detail={formatCount(rejectedRows.length, rowNoun)}
              />
            )}
          </>
        }
      />
    </StackScreen>
  );
};

export default ResultStep;
