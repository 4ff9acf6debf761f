import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {useLayoutSize} from '../../hooks/useLayoutSize';

type FieldRowProps = {children: ReactNode};

/** Fields side by side, which wrap on a small phone and stack with large text. */
const FieldRow = ({children}: FieldRowProps) => {
  const {hasLargeText} = useLayoutSize();
  return (
    <View style={styles.row}>
      {hasLargeText
        ? Children.map(
            children,
            field => field && <View style={styles.fullWidth}>{field}</View>,
          )
        : children}
    </View>
  );
};

export default FieldRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.md,
  },
  fullWidth: {width: '100%', flexDirection: 'row'},
});
