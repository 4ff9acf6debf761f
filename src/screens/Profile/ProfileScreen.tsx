import StackScreen from '../../components/StackScreen';
import OfflineBanner from '../Common/OfflineBanner';
import AccountSection from './AccountSection';
import IdentityCard from './IdentityCard';
import WorkspacesSection from './WorkspacesSection';

const ProfileScreen = () => (
  <StackScreen title="Profile">
    <OfflineBanner />
    <IdentityCard />
    <WorkspacesSection />
    <AccountSection />
  </StackScreen>
);

export default ProfileScreen;
