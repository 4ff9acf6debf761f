import {View} from 'react-native';
import type {GradientProps} from '../../src/platform/types';

const BrowserGradient = ({colors, locations, angle, style}: GradientProps) => {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const fillStyle = {
    flex: 1,
    borderRadius: 'inherit',
    background: `linear-gradient(${angle}deg, ${stops.join(', ')})`,
  };
  return (
    <View pointerEvents="none" style={style}>
      <div style={fillStyle} />
    </View>
  );
};

export default BrowserGradient;
