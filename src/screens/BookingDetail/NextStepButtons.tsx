import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import DisabledReason from '../../components/DisabledReason';
import {SPACING} from '../../constants/theme';
import {NEXT_STEP_LABELS} from '../../domain/bookingActions';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import type {BookingActions} from './useBookingActions';

type NextStepButtonsProps = {actions: BookingActions};

const NextStepButtons = ({actions}: NextStepButtonsProps) => {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <View style={styles.buttons}>
        {actions.nextSteps.map((step, index) => (
          <Button
            key={step}
            label={NEXT_STEP_LABELS[step]}
            variant={index === 0 ? 'primary' : 'secondary'}
            isDisabled={index === 0 ? isOffline : actions.isDisabled}
            isLoading={index === 0 && actions.writes.isRunning}
            onPress={() => actions.startAction(step)}
            style={styles.button}
          />
        ))}
      </View>
      {isOffline && <DisabledReason text="Changes need a connection." />}
    </>
  );
};

export default NextStepButtons;

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 112},
});
