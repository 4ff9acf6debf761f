import {Ellipse, Path} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, peach, pink, teal, violet, white} = ARTWORK_COLORS;

const MarqueeIllustration = () => (
  <IllustrationFrame>
    <Path d="M110 44V22l20 7-20 7" fill={violet} />
    <Path d="M66 88h88v50H66z" fill={white} />
    <Path d="M110 104q-3 22-20 34h40q-17-12-20-34z" fill={peach} />
    <Path
      d="M110 42q18 28 52 42a13 13 0 0 1-26 0a13 13 0 0 1-26 0a13 13 0 0 1-26 0a13 13 0 0 1-26 0q34-14 52-42z"
      fill={orange}
    />
    <Path
      d="M110 42q8 26 26 42a13 13 0 0 1-26 0zM110 42q-8 26-26 42a13 13 0 0 1-26 0q34-14 52-42z"
      fill={white}
    />
    <Path d="M24 138h172M40 138q-4-14 0-28M180 138q4-10 0-20" />
    <Ellipse cx={40} cy={98} rx={10} ry={12} fill={pink} />
    <Ellipse cx={180} cy={108} rx={9} ry={11} fill={teal} />
  </IllustrationFrame>
);

export default MarqueeIllustration;
