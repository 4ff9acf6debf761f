import {StyleSheet, View} from 'react-native';
import {RADIUS, TONES, type Tone} from '../constants/theme';
import {getInitials} from '../domain/text';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useTheme} from '../hooks/useTheme';
import AppText from './AppText';

type AvatarProps = {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
};

/** Renders nothing with large text, since the name beside it needs the width. */
const Avatar = ({name, tone = 'neutral', isLarge = false}: AvatarProps) => {
  const {colors} = useTheme();
  const {hasLargeText} = useLayoutSize();
  if (hasLargeText) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isLarge && styles.large,
        {backgroundColor: colors[TONES[tone].background]},
      ]}>
      <AppText
        variant={isLarge ? 'heading' : 'label'}
        color={TONES[tone].foreground}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  large: {width: 52, height: 52},
});
