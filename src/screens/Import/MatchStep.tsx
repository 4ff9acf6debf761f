import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import DiscardGuard from '../../components/overlays/DiscardGuard';
import StackScreen from '../../components/StackScreen';
import {getFieldNoun} from '../../domain/imports/fieldLabels';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import OfflineBanner from '../Common/OfflineBanner';
import ColumnsSection from './ColumnsSection';
import type {FileRowProps} from './FileRow';
import FileSection from './FileSection';
import SpacesSection from './SpacesSection';
import type {MappingSectionProps} from './types';

type MatchStepProps = FileRowProps &
  Omit<MappingSectionProps, 'isDisabled'> & {onContinue: () => void};

const MatchStep = ({
  fileName,
  report,
  options,
  isBusy,
  onPickFile,
  onChange,
  onContinue,
}: MatchStepProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  const sectionProps = {
    report,
    options,
    onChange,
    isDisabled: isBusy || isOffline,
  };
  const missingNouns = report.missingFields.map(getFieldNoun);
  return (
    <StackScreen
      title="Check the matches"
      footer={
        <>
          {missingNouns.length > 0 && (
            <Notice
              tone="warning"
              text={`Choose a column for the ${missingNouns.join(' and the ')}.`}
            />
          )}
          <Button
            label={isBusy ? 'Checking…' : 'Preview'}
            isDisabled={missingNouns.length > 0}
            isLoading={isBusy}
            onPress={onContinue}
          />
        </>
      }>
      <OfflineBanner />
      <AppText variant="detail" color="textMuted">
        This is how Hallday reads your file. Tap anything to change it.
      </AppText>
      <FileSection
        {...sectionProps}
        fileName={fileName}
        onPickFile={onPickFile}
      />
      <SpacesSection {...sectionProps} />
      <ColumnsSection {...sectionProps} />
      <DiscardGuard
        hasChanges={!!(options.columnMapping || options.spaceMapping)}
      />
    </StackScreen>
  );
};

export default MatchStep;
