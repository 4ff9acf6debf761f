import range from 'lodash/range';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';
import Card from './Card';

type SkeletonListProps = {rowCount?: number};

const SkeletonList = ({rowCount = 3}: SkeletonListProps) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {range(rowCount).map(index => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
};

export default SkeletonList;

const useStyles = createThemedStyles(colors => ({
  list: {gap: SPACING.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  lines: {flex: 1, gap: SPACING.sm},
  shape: {borderRadius: RADIUS.tag, backgroundColor: colors.surfaceMuted},
  tile: {width: 44, height: 44},
  title: {width: '65%', height: 16},
  subtitle: {width: '40%', height: 12},
}));
