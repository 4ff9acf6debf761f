import type {ReactNode} from 'react';
import Svg, {Circle, Ellipse, G} from 'react-native-svg';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useTheme} from '../hooks/useTheme';
import {ARTWORK_COLORS} from './palette';

const {apricot, darkBackdrop, ink, lightBackdrop} = ARTWORK_COLORS;

const FULL_SIZE = {width: 220, height: 160};
const COMPACT_SIZE = {width: 154, height: 112};

type IllustrationFrameProps = {children: ReactNode};

/** The backdrop, the sun and the outline style that all illustrations share. */
const IllustrationFrame = ({children}: IllustrationFrameProps) => (
  <Svg
    {...(useLayoutSize().isCompact ? COMPACT_SIZE : FULL_SIZE)}
    viewBox="0 0 220 160">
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
