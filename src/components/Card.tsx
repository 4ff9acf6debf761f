import {View, type ViewProps} from 'react-native';
import {RADIUS, SHADOW, SPACING} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';

const Card = ({style, ...viewProps}: ViewProps) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
};

export default Card;

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
