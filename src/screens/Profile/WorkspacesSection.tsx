import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Store from 'lucide-react-native/icons/store';
import {useDispatch} from 'react-redux';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import {ROLE_LABELS} from '../../domain/roles';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectOtherMemberships} from '../../store/memberships/selectors';
import {workspaceSelected} from '../../store/session/slice';
import ActionRow from '../Settings/ActionRow';
import SettingsSection from '../Settings/SettingsSection';

const WorkspacesSection = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {workspace, member} = useWorkspace();
  const otherMemberships = useAppSelector(selectOtherMemberships);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <SettingsSection title="Workspaces">
      <ListRow
        title={workspace.name}
        subtitle={ROLE_LABELS[member.role]}
        leading={<Avatar name={workspace.name} tone="primary" />}
        trailing={<Tag label="Current" tone="success" icon={Check} />}
      />
      {otherMemberships.map(({workspaceId, workspaceName, role}) => (
        <ListRow
          key={workspaceId}
          title={workspaceName}
          subtitle={ROLE_LABELS[role]}
          value={isOffline ? 'Needs a connection' : 'Switch'}
          leading={<Avatar name={workspaceName} />}
          // A workspace without a saved cache could not load.
          isDisabled={isOffline}
          onPress={() => dispatch(workspaceSelected(workspaceId))}
        />
      ))}
      <ActionRow
        title="Create a workspace"
        icon={Store}
        onPress={() => navigation.navigate('CreateWorkspace')}
      />
      <ActionRow
        title="Join a workspace"
        icon={KeyRound}
        onPress={() => navigation.navigate('JoinWorkspace')}
      />
    </SettingsSection>
  );
};

export default WorkspacesSection;
