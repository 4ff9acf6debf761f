import {useEffect, useState, type ReactNode} from 'react';
import {Animated, type StyleProp, type ViewStyle} from 'react-native';

const FADE_DURATION_MS = 160;

type FadeInViewProps = {style?: StyleProp<ViewStyle>; children: ReactNode};

/** Fades in when it mounts. */
const FadeInView = ({style, children}: FadeInViewProps) => {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);
  return <Animated.View style={[style, {opacity}]}>{children}</Animated.View>;
};

export default FadeInView;
