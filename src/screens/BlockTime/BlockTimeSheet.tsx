import {zodResolver} from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import {useController, useForm} from 'react-hook-form';
import FormTextField from '../../components/fields/FormTextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import {describeBlockRule} from '../../domain/calendar/blockSentence';
import {ALL_SPACES_LABEL} from '../../domain/calendar/segmentLabels';
import {canManageWorkspace} from '../../domain/permissions';
import type {LocalDate} from '../../domain/time/localDates';
import {useCreation} from '../../hooks/useCreation';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {useWorkspace} from '../../hooks/useWorkspace';
import {createBlocks, deleteBlockGroup} from '../../store/blocks/operations';
import {selectSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {showToast} from '../../utils/toast';
import OnlineButton from '../Common/OnlineButton';
import BlockConflictCard from './BlockConflictCard';
import BlockFields from './BlockFields';
import {blockFormSchema, buildInitialValues} from './blockForm';
import {useBlockCheck} from './useBlockCheck';

type BlockTimeSheetProps = {
  /** The date that the form opens on. */
  date: LocalDate;
  onClose: () => void;
};

const BlockTimeSheet = ({date, onClose}: BlockTimeSheetProps) => {
  const overlay = useOverlay(onClose);
  const formatter = useFormatter();
  const {isCompact} = useLayoutSize();
  const isPermitted = canManageWorkspace(useWorkspace().member);
  const creation = useCreation(createBlocks);
  const deletion = useOperation(deleteBlockGroup);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(blockFormSchema),
    defaultValues: buildInitialValues(date),
  });
  const draftField = useController({control, name: 'draft'}).field;
  const skipField = useController({control, name: 'skipConflicts'}).field;

  const {rule, errors, conflicts} = useBlockCheck(draftField.value);
  const space = useAppSelector(selectSpaces).find(
    ({id}) => id === rule.spaceId,
  );
  const hasConflicts = !!conflicts?.bookings.length;
  const isSkipping =
    hasConflicts && skipField.value && conflicts.freeDates.length > 0;
  const canSave =
    isPermitted && conflicts !== null && (!hasConflicts || isSkipping);
  // On a small screen the footer may cover the field's own error.
  const repeatedError = isCompact ? Object.values(errors).at(0) : undefined;
  const correctionText = hasConflicts
    ? 'Choose a time with no bookings.'
    : (repeatedError ?? 'Check the dates and times.');

  const saveBlocks = handleSubmit(async ({reason}) => {
    const result = await creation.save({
      ...rule,
      reason,
      skipConflicts: isSkipping,
    });
    if (result.ok) {
      overlay.close(() =>
        showToast('Time blocked', {
          label: 'Undo',
          onPress: () => deletion.run(result.value[0]),
        }),
      );
    }
  });

  // Pinned above the button, unless that would leave the form too little room.
  const sentence = canSave && (
    <Notice
      tone="primary"
      icon={Ban}
      text={describeBlockRule(
        rule,
        space?.name ?? ALL_SPACES_LABEL,
        conflicts,
        formatter,
      )}
    />
  );

  return (
    <Sheet
      overlay={overlay}
      title="Block Time"
      hasChanges={formState.isDirty}
      footer={
        <>
          {!isCompact && sentence}
          <OnlineButton
            label="Block time"
            offlineReason="Blocking time needs a connection."
            onPress={saveBlocks}
            isDisabled={!canSave}
            disabledReason={isPermitted && !canSave ? correctionText : null}
            isLoading={creation.isRunning}
          />
        </>
      }>
      {!isPermitted && (
        <Notice
          tone="warning"
          text="Only owners and managers can block time."
        />
      )}
      <BlockFields
        draft={draftField.value}
        errors={errors}
        onChange={draftField.onChange}
      />
      {hasConflicts && (
        <BlockConflictCard
          conflicts={conflicts}
          isSkipping={isSkipping}
          onSkippingChange={skipField.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Optional"
        returnKeyType="done"
      />
      {isCompact && sentence}
    </Sheet>
  );
};

export default BlockTimeSheet;
