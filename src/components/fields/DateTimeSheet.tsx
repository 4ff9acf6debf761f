import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {useFormatter} from '../../hooks/useFormatter';
import {useOverlay} from '../../hooks/useOverlay';
import {usePlatformServices} from '../../platform/PlatformContext';
import type {DateTimeWheelProps} from '../../platform/types';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../overlays/Sheet';

type DateTimeSheetProps = DateTimeWheelProps & {onClose: () => void};

const DateTimeSheet = ({
  mode,
  label,
  value,
  onChange,
  minuteStep,
  onClose,
}: DateTimeSheetProps) => {
  const {DateTimeWheel} = usePlatformServices();
  const {formatDate} = useFormatter();
  const overlay = useOverlay(onClose);
  const [draftValue, setDraftValue] = useState(value);

  const applyValue = (): void => {
    onChange(draftValue);
    overlay.close();
  };

  return (
    <Sheet
      overlay={overlay}
      title={label}
      footer={<Button label="Done" onPress={applyValue} />}>
      <View style={styles.wheel}>
        <DateTimeWheel
          mode={mode}
          label={label}
          value={draftValue}
          onChange={setDraftValue}
          minuteStep={minuteStep}
        />
        {/* The wheel has no weekday column. */}
        {mode === 'date' && (
          <AppText variant="bodyStrong" color="primaryText">
            {formatDate(draftValue, 'long')}
          </AppText>
        )}
      </View>
    </Sheet>
  );
};

export default DateTimeSheet;

const styles = StyleSheet.create({
  wheel: {alignItems: 'center', gap: SPACING.sm},
});
