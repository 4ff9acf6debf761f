import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button that dims while it is pressed. */
const Touchable = ({style, ...pressableProps}: TouchableProps) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
