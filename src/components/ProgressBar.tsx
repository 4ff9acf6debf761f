import {View} from 'react-native';
import {RADIUS} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

const ProgressBar = ({label, fraction}: ProgressBarProps) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

export default ProgressBar;

const useStyles = createThemedStyles(colors => ({
  track: {borderRadius: RADIUS.pill, backgroundColor: colors.primarySoft},
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
