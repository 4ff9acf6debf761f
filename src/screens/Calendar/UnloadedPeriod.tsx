import {ScrollView, StyleSheet} from 'react-native';
import ErrorState from '../../components/ErrorState';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import SkeletonList from '../../components/SkeletonList';
import {CONTENT_COLUMN, SPACING} from '../../constants/theme';
import type {StepDirection} from '../../domain/calendar/periods';
import SwipeArea from './SwipeArea';

type UnloadedPeriodProps = {
  title: string;
  hasFailed: boolean;
  onRetry: () => void;
  onStep: (direction: StepDirection) => void;
};

/** Replaces the grid, which would show the time as free. */
const UnloadedPeriod = ({
  title,
  hasFailed,
  onRetry,
  onStep,
}: UnloadedPeriodProps) => (
  <ScrollView
    contentContainerStyle={[styles.content, hasFailed && styles.failedContent]}>
    <SwipeArea onStep={onStep} style={styles.area}>
      {hasFailed ? (
        <ErrorState
          title={`Couldn’t load ${title}`}
          message="It isn’t saved on this phone, so it may have bookings."
          onRetry={onRetry}
        />
      ) : (
        <SkeletonList rowCount={5} />
      )}
    </SwipeArea>
  </ScrollView>
);

export default UnloadedPeriod;

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    padding: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  // Lifts Retry clear of the floating button on a small phone.
  failedContent: {marginTop: -SPACING.sm, paddingTop: 0},
  area: {flexGrow: 1},
});
