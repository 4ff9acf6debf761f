import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import type {ScreenProps} from '../../navigation/types';
import SignOutLink from '../Common/SignOutLink';
import WelcomeLayout from '../SignIn/WelcomeLayout';

const GetStartedScreen = ({navigation}: ScreenProps<'GetStarted'>) => (
  <WelcomeLayout
    title="Let’s get you set up"
    message="A workspace holds one business’s spaces, bookings and team.">
    <RowGroup>
      <ListRow
        title="Create a workspace"
        subtitle="For a venue that you run"
        leading={<IconTile icon={Store} />}
        onPress={() => navigation.navigate('CreateWorkspace')}
      />
      <ListRow
        title="Join a workspace"
        subtitle="With an invite code from its owner"
        leading={<IconTile icon={KeyRound} />}
        onPress={() => navigation.navigate('JoinWorkspace')}
      />
    </RowGroup>
    <SignOutLink />
  </WelcomeLayout>
);

export default GetStartedScreen;
