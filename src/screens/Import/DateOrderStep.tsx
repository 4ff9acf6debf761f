import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FileProblem} from '../../api/schema';
import AppText from '../../components/AppText';
import RadioList from '../../components/RadioList';
import RowGroup from '../../components/RowGroup';
import StackScreen from '../../components/StackScreen';
import {SPACING} from '../../constants/theme';
import type {DateOrder} from '../../domain/imports/options';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import {DATE_ORDER_OPTIONS} from './conventionOptions';
import FileRow, {type FileRowProps} from './FileRow';

const QUESTION = 'Does the day or the month come first?';

type DateOrderStepProps = FileRowProps & {
  problem: FileProblem;
  onAnswer: (dateOrder: DateOrder) => void;
};

/** Neither answer is preselected: a wrong one would move every booking. */
const DateOrderStep = ({
  problem,
  onAnswer,
  ...fileProps
}: DateOrderStepProps) => {
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  useAnnouncement(QUESTION);
  return (
    <StackScreen
      title="Import bookings"
      footer={
        <OnlineButton
          label="Continue"
          isDisabled={!dateOrder}
          isLoading={fileProps.isBusy}
          onPress={() => dateOrder && onAnswer(dateOrder)}
        />
      }>
      <OfflineBanner />
      <RowGroup>
        <FileRow {...fileProps} />
      </RowGroup>
      <View style={styles.question}>
        <AppText role="heading" variant="heading">
          {QUESTION}
        </AppText>
        <AppText color="textMuted">
          The dates in this file can be read either way, such as “
          {problem.value}” in row {problem.rowNumber}.
        </AppText>
      </View>
      <RadioList
        options={DATE_ORDER_OPTIONS}
        value={dateOrder}
        onChange={setDateOrder}
      />
    </StackScreen>
  );
};

export default DateOrderStep;

const styles = StyleSheet.create({
  question: {gap: SPACING.xs, marginTop: SPACING.md},
});
