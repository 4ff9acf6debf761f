import Archive from 'lucide-react-native/icons/archive';
import DoorOpen from 'lucide-react-native/icons/door-open';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {SPACING} from '../../constants/theme';
import {
  describeCapacity,
  describeTurnaroundMinutes,
} from '../../domain/spaceLabels';
import type {Space} from '../../domain/types';

type SpaceRowProps = {
  space: Space;
  onPress: (() => void) | undefined;
};

const SpaceRow = ({space, onPress}: SpaceRowProps) => (
  <ListRow
    title={space.name}
    subtitle={`${describeCapacity(space)}\n${describeTurnaroundMinutes(space)}`.trim()}
    leading={
      space.archived ? (
        <IconTile icon={Archive} tone="neutral" />
      ) : (
        <View style={[styles.tile, {backgroundColor: space.color}]}>
          <Icon icon={DoorOpen} color="onSpaceColor" />
        </View>
      )
    }
    onPress={onPress}
  />
);

export default SpaceRow;

const styles = StyleSheet.create({
  tile: {padding: SPACING.sm, borderRadius: 10},
});
