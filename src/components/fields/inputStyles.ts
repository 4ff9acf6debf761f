import {TYPOGRAPHY} from '../../constants/theme';
import {createThemedStyles} from '../../hooks/useTheme';

export const useInputStyles = createThemedStyles(colors => ({
  // No `lineHeight`: on iOS it shifts the text of a single-line input off centre.
  text: {
    minHeight: 24,
    padding: 0,
    fontSize: TYPOGRAPHY.bodyStrong.fontSize,
    fontWeight: TYPOGRAPHY.bodyStrong.fontWeight,
    color: colors.text,
  },
  // A placeholder in the weight of a value looks like typed text.
  empty: {fontWeight: TYPOGRAPHY.body.fontWeight},
  multiline: {
    minHeight: 72,
    maxHeight: 160,
    fontWeight: TYPOGRAPHY.body.fontWeight,
    verticalAlign: 'top',
  },
}));
