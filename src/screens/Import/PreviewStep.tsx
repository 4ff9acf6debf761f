import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ImportResponse} from '../../api/schema';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import StackScreen from '../../components/StackScreen';
import {getRowNoun} from '../../domain/imports/rowTexts';
import {listRowFilters, summarizeResult} from '../../domain/imports/summaries';
import {formatCount} from '../../domain/text';
import {useOperation} from '../../hooks/useOperation';
import {commitImport} from '../../store/imports/operations';
import {showToast} from '../../utils/toast';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import ImportRowList from './ImportRowList';
import PreviewSummary from './PreviewSummary';
import type {CheckedFile} from './useImportFlow';

type PreviewStepProps = {
  checkedFile: CheckedFile;
  onBack: () => void;
  onImported: (report: ImportResponse) => void;
};

const PreviewStep = ({
  checkedFile: {file, options, report},
  onBack,
  onImported,
}: PreviewStepProps) => {
  const navigation = useNavigation();
  const commit = useOperation(commitImport);
  const filters = useMemo(() => listRowFilters(report.rows), [report]);
  const [filterIndex, setFilterIndex] = useState(0);
  const readyCount = report.counts.ready;
  // Back returns to the matches. During the import it leaves the screen, and the import carries on.
  usePreventRemove(!commit.isRunning, onBack);

  const importBookings = async (): Promise<void> => {
    const result = await commit.run(file, options);
    if (!result.ok) {
      return;
    }
    if (navigation.isFocused()) {
      onImported(result.value);
    } else {
      showToast(summarizeResult(result.value).title);
    }
  };

  return (
    <StackScreen
      title="Preview"
      hasOwnScrolling
      footer={
        readyCount > 0 ? (
          <OnlineButton
            label={`Import ${formatCount(readyCount, 'booking')}`}
            isLoading={commit.isRunning}
            onPress={importBookings}
          />
        ) : (
          <Button label="Go back" variant="secondary" onPress={onBack} />
        )
      }>
      <ImportRowList
        rows={filters.at(filterIndex)?.rows ?? []}
        rowNoun={getRowNoun(report)}
        header={
          <>
            <OfflineBanner />
            <PreviewSummary report={report} />
            <ChipGroup>
              {filters.map(({label, rows}, index) => (
                <Chip
                  key={label}
                  role="radio"
                  label={`${label} ${rows.length}`}
                  isSelected={index === filterIndex}
                  onPress={() => setFilterIndex(index)}
                />
              ))}
            </ChipGroup>
          </>
        }
      />
    </StackScreen>
  );
};

export default PreviewStep;
