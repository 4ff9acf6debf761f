import {View} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';

const Divider = () => <View style={useStyles().line} />;

export default Divider;

const useStyles = createThemedStyles(colors => ({
  line: {height: 1, backgroundColor: colors.border},
}));
