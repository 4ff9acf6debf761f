import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';
import AppText from '../AppText';

type FieldFrameProps = {
  label: string;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
};

const FieldFrame = ({
  label,
  isFocused = false,
  isInvalid = false,
  children,
}: FieldFrameProps) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {/* The control inside carries the label for screen readers. */}
      <AppText
        aria-hidden
        variant="caption"
        color="textMuted"
        numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
};

export default FieldFrame;

const useStyles = createThemedStyles(colors => ({
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focused: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: {borderColor: colors.danger},
}));
