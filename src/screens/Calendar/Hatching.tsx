import range from 'lodash/range';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {usePlatformServices} from '../../platform/PlatformContext';

/** One gradient over a whole day would need more colour stops than a GPU draws sharply. */
const TILE_SIZE = 120;
/** Even, so that the stripes of adjacent tiles meet. */
const STRIPE_COUNT = 20;
const STRIPE_STOPS = [0.62, 0.7, 0.88, 0.96];

const LOCATIONS = range(STRIPE_COUNT).flatMap(index =>
  STRIPE_STOPS.map(stop => (index + stop) / STRIPE_COUNT),
);

/** At least the size of the parent, which must clip its overflow. */
type HatchingProps = {width: number; height: number};

/** Fills its parent with the diagonal stripes of blocked time. */
const Hatching = ({width, height}: HatchingProps) => {
  const {Gradient} = usePlatformServices();
  const {surfaceMuted, borderStrong} = useTheme().colors;
  const colors = range(STRIPE_COUNT).flatMap(() => [
    surfaceMuted,
    borderStrong,
    borderStrong,
    surfaceMuted,
  ]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.tiles]}>
      {range(0, height, TILE_SIZE).flatMap(top =>
        range(0, width, TILE_SIZE).map(left => (
          <Gradient
            key={`${top} ${left}`}
            angle={135}
            colors={colors}
            locations={LOCATIONS}
            style={[styles.tile, {top, left}]}
          />
        )),
      )}
    </View>
  );
};

export default memo(Hatching);

const styles = StyleSheet.create({
  tiles: {overflow: 'hidden', pointerEvents: 'none'},
  tile: {position: 'absolute', width: TILE_SIZE, height: TILE_SIZE},
});
