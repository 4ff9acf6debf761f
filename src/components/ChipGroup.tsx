import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import AppText from './AppText';

type ChipGroupProps = {
  label?: string;
  children: ReactNode;
};

/** Chips that wrap onto further lines. */
const ChipGroup = ({label, children}: ChipGroupProps) => (
  <View>
    {label !== undefined && (
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
    )}
    <View style={styles.chips}>{children}</View>
  </View>
);

export default ChipGroup;

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
