import {Circle, Path} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, peach, pink, teal, white} = ARTWORK_COLORS;

const ReservedTableIllustration = () => (
  <IllustrationFrame>
    <Path d="M24 138h172M38 76v62M58 114v24M182 76v62M162 114v24" />
    <Path d="M38 107h22v7H38zM160 107h22v7h-22z" fill={peach} />
    <Path d="M110 112v26M96 138q14-10 28 0" />
    <Path
      d="M70 90h80l4 20q-11 8-22 0q-11 8-22 0q-11 8-22 0q-11 8-22 0z"
      fill={white}
    />
    <Path d="M80 90l5-24h32l5 24z" fill={orange} />
    <Path d="M92 75h18M96 82h10M136 74V60" />
    <Path d="M132 74h8l2 16h-12z" fill={teal} />
    <Circle cx={136} cy={53} r={7} fill={pink} />
  </IllustrationFrame>
);

export default ReservedTableIllustration;
