import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {getMarkColor} from '../utils/colors';

type ColorDotProps = {color: string};

const ColorDot = ({color}: ColorDotProps) => (
  <View
    style={[styles.dot, {backgroundColor: getMarkColor(color, useTheme())}]}
  />
);

export default ColorDot;

const styles = StyleSheet.create({
  dot: {width: 9, height: 9, borderRadius: RADIUS.pill},
});
