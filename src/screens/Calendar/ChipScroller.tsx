import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {useTheme} from '../../hooks/useTheme';
import {usePlatformServices} from '../../platform/PlatformContext';

type ChipScrollerProps = {children: ReactNode};

/** One line of chips that scrolls sideways and fades out at both edges. */
const ChipScroller = ({children}: ChipScrollerProps) => {
  const {Gradient} = usePlatformServices();
  const {background} = useTheme().colors;
  // The keyword `transparent` is black, and would fade through grey.
  const colors = [`${background}00`, background];
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {children}
      </ScrollView>
      <Gradient
        angle={270}
        colors={colors}
        style={[styles.fade, styles.leftFade]}
      />
      <Gradient
        angle={90}
        colors={colors}
        style={[styles.fade, styles.rightFade]}
      />
    </View>
  );
};

export default ChipScroller;

const styles = StyleSheet.create({
  container: {flexGrow: 1, flexShrink: 1},
  chips: {gap: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xl},
  fade: {position: 'absolute', top: 0, bottom: 0},
  leftFade: {left: 0, width: SPACING.lg},
  rightFade: {right: 0, width: SPACING.xl},
});
