import type {ReactNode} from 'react';
import Svg, {Circle, Ellipse, G} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';
import {ARTWORK_COLORS} from './palette';

const {apricot, darkBackdrop, ink, lightBackdrop} = ARTWORK_COLORS;

type IllustrationFrameProps = {children: ReactNode};

/** The backdrop, the sun and the outline style that all illustrations share. */
const IllustrationFrame = ({children}: IllustrationFrameProps) => (
  <Svg width={220} height={160} viewBox="0 0 220 160">
    <Ellipse
      cx={110}
      cy={88}
      rx={104}
      ry={68}
      fill={useTheme().isDark ? darkBackdrop : lightBackdrop}
    />
    <Circle cx={166} cy={50} r={15} fill={apricot} />
    <G
      fill="none"
      stroke={ink}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round">
      {children}
    </G>
  </Svg>
);

export default IllustrationFrame;
