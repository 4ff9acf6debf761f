import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../constants/theme';

type ColorDotProps = {color: string};

const ColorDot = ({color}: ColorDotProps) => (
  <View style={[styles.dot, {backgroundColor: color}]} />
);

export default ColorDot;

const styles = StyleSheet.create({
  dot: {width: 9, height: 9, borderRadius: RADIUS.pill},
});
