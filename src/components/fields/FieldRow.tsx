import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';

type FieldRowProps = {children: ReactNode};

/** Fields side by side, which wrap on a small phone or with large text. */
const FieldRow = ({children}: FieldRowProps) => (
  <View style={styles.row}>{children}</View>
);

export default FieldRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
});
