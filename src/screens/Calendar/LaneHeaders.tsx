import {Animated, StyleSheet, View} from 'react-native';
import ColorDot from '../../components/ColorDot';
import {SPACING} from '../../constants/theme';
import type {Space} from '../../domain/types';
import type {DayMetrics} from './gridMetrics';
import GridText from './GridText';

type LaneHeadersProps = {
  spaces: Space[];
  metrics: DayMetrics;
  /** The sideways offset of the lanes, which the headers follow. */
  scrollX: Animated.Value;
};

const LaneHeaders = ({
  spaces,
  metrics: {gutterWidth, laneWidth},
  scrollX,
}: LaneHeadersProps) => (
  <View style={[styles.viewport, {marginLeft: gutterWidth}]}>
    <Animated.View
      style={[
        styles.headers,
        {
          width: spaces.length * laneWidth,
          transform: [{translateX: Animated.multiply(scrollX, -1)}],
        },
      ]}>
      {spaces.map(({id, name, color, capacity, archived}) => (
        <View key={id} accessible style={[styles.header, {width: laneWidth}]}>
          <View style={styles.name}>
            <ColorDot color={color} />
            <GridText variant="label" color="text">
              {name}
            </GridText>
          </View>
          {(archived || capacity !== null) && (
            <GridText style={styles.detail}>
              {archived ? 'Archived' : `up to ${capacity}`}
            </GridText>
          )}
        </View>
      ))}
    </Animated.View>
  </View>
);

export default LaneHeaders;

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  headers: {flexDirection: 'row'},
  header: {paddingHorizontal: SPACING.xs, paddingBottom: 6},
  name: {flexDirection: 'row', alignItems: 'center', gap: 5},
  detail: {marginLeft: 14},
});
