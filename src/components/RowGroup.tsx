import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import Card from './Card';

type RowGroupProps = {children: ReactNode};

/** A card with a divider between its children. */
const RowGroup = ({children}: RowGroupProps) => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
};

export default RowGroup;

const useStyles = createThemedStyles(colors => ({
  card: {paddingVertical: 0},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
}));
