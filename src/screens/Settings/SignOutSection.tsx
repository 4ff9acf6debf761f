import LogOut from 'lucide-react-native/icons/log-out';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SignOutAction from '../Common/SignOutAction';

const SignOutSection = () => (
  <RowGroup>
    <SignOutAction>
      {requestSignOut => (
        <ListRow
          title="Sign out"
          titleColor="danger"
          leading={<IconTile icon={LogOut} tone="danger" />}
          trailing={null}
          onPress={requestSignOut}
        />
      )}
    </SignOutAction>
  </RowGroup>
);

export default SignOutSection;
