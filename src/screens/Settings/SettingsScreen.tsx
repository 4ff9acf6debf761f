import {ScrollView, StyleSheet} from 'react-native';
import TabHeader from '../../components/TabHeader';
import {CONTENT_COLUMN, SPACING} from '../../constants/theme';
import OfflineBanner from '../Common/OfflineBanner';
import SyncRefreshControl from '../Common/SyncRefreshControl';
import NotificationNote from '../Reminders/NotificationNote';
import BusinessSection from './BusinessSection';
import DataSection from './DataSection';
import InsightsSection from './InsightsSection';
import ProfileCard from './ProfileCard';
import SignOutSection from './SignOutSection';

/** Each section hides itself from a member who may not use it. */
const SettingsScreen = () => (
  <>
    <TabHeader title="Settings" />
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}>
      <OfflineBanner />
      <ProfileCard />
      <NotificationNote />
      <BusinessSection />
      <InsightsSection />
      <DataSection />
      <SignOutSection />
    </ScrollView>
  </>
);

export default SettingsScreen;

const styles = StyleSheet.create({
  content: {...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg},
});
