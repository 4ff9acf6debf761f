import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {RADIUS} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import Icon from './Icon';

type CheckMarkProps = {isChecked: boolean};

/** The drawing of a checkbox. The `Touchable` around it carries the role and the state. */
const CheckMark = ({isChecked}: CheckMarkProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
};

export default CheckMark;

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
