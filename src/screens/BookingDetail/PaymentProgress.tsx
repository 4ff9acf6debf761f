import {View} from 'react-native';
import {RADIUS} from '../../constants/theme';
import {getPaidRatio} from '../../domain/balance';
import type {Booking} from '../../domain/types';
import {createThemedStyles} from '../../hooks/useTheme';

type PaymentProgressProps = {booking: Booking};

const PaymentProgress = ({booking}: PaymentProgressProps) => {
  const styles = useStyles();
  const paidRatio = getPaidRatio(booking);
  return (
    paidRatio !== null && (
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.fill,
            paidRatio === 1 && styles.completeFill,
            {width: `${paidRatio * 100}%`},
          ]}
        />
      </View>
    )
  );
};

export default PaymentProgress;

const useStyles = createThemedStyles(colors => ({
  track: {borderRadius: RADIUS.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.info},
  completeFill: {backgroundColor: colors.success},
}));
