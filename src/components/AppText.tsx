import {StyleSheet, Text, type TextProps} from 'react-native';
import {TYPOGRAPHY, type ColorName} from '../constants/theme';
import {useMaxFontScale} from '../hooks/useMaxFontScale';
import {useTheme} from '../hooks/useTheme';

type AppTextProps = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for times and money. */
  isTabular?: boolean;
};

const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
