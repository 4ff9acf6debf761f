import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import ClientFields from './ClientFields';
import ClientNameField from './ClientNameField';
import ConflictCard from './ConflictCard';
import DetailFields from './DetailFields';
import RepeatFields from './RepeatFields';
import SlotSuggestions from './SlotSuggestions';
import SpaceChips from './SpaceChips';
import TimeFields from './TimeFields';
import type {BookingEditor} from './useBookingEditor';
import {useScrollIntoView} from './useScrollIntoView';

type FormFieldsProps = {
  editor: BookingEditor;
  isNew: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
};

const FormFields = ({editor, isNew, children}: FormFieldsProps) => {
  const {form, slotCheck, scrollRef} = editor;
  const {space, conflict} = slotCheck;
  const {scrollProps, target} = useScrollIntoView(scrollRef);
  const [areDetailsShown, setAreDetailsShown] = useState(!isNew);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}>
      {children}
      <SpaceChips form={form} slotCheck={slotCheck} />
      <TimeFields form={form} slotCheck={slotCheck} />
      {conflict && space && (
        <ConflictCard
          conflict={conflict}
          title={`${space.name} is ${conflict.kind === 'block' ? 'blocked' : 'taken'} then`}>
          <SlotSuggestions form={form} slotCheck={slotCheck} />
        </ConflictCard>
      )}
      <ClientNameField form={form} scrollTarget={target} />
      <ClientFields form={form} space={space} />
      {areDetailsShown ? (
        <>
          <DetailFields editor={editor} />
          {isNew && <RepeatFields editor={editor} />}
        </>
      ) : (
        <TextButton
          label="More details"
          trailingIcon={ChevronDown}
          onPress={() => setAreDetailsShown(true)}
        />
      )}
    </ScrollView>
  );
};

export default FormFields;

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
