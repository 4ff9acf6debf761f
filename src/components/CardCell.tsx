import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import Divider from './Divider';

type CardCellProps = {index: number; cellCount: number; children: ReactNode};

/** A row of a virtualised list. Consecutive cells look like one `RowGroup`. */
const CardCell = ({index, cellCount, children}: CardCellProps) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === cellCount - 1 && styles.last,
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
};

export default CardCell;

const useStyles = createThemedStyles(colors => ({
  cell: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
