import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {SPACING} from '../../constants/theme';

type SettingsSectionProps = {
  title: string;
  /** The rows. */
  children: ReactNode;
};

const SettingsSection = ({title, children}: SettingsSectionProps) => (
  <View style={styles.section}>
    <SectionHeader title={title} />
    <RowGroup>{children}</RowGroup>
  </View>
);

export default SettingsSection;

const styles = StyleSheet.create({
  section: {gap: SPACING.xs, marginTop: SPACING.xs},
});
