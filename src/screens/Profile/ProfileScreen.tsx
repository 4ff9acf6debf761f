import StackScreen from '../../components/StackScreen';
import OfflineBanner from '../Common/OfflineBanner';
import EmailRemindersRow from '../Reminders/EmailRemindersRow';
import SettingsSection from '../Settings/SettingsSection';
import AccessSection from './AccessSection';
import AccountSection from './AccountSection';
import IdentityCard from './IdentityCard';
import WorkspacesSection from './WorkspacesSection';

const ProfileScreen = () => (
  <StackScreen title="Profile">
    <OfflineBanner />
    <IdentityCard />
    <AccessSection />
    <SettingsSection title="Reminders">
      <EmailRemindersRow />
    </SettingsSection>
    <WorkspacesSection />
    <AccountSection />
  </StackScreen>
);

export default ProfileScreen;
