import {useNavigation} from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import TagIcon from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {
  canAdministerWorkspace,
  canManageWorkspace,
} from '../../domain/permissions';
import {joinDetails} from '../../domain/text';
import {getZoneCity} from '../../domain/time/zoneNames';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useWorkspace} from '../../hooks/useWorkspace';
import {
  selectActiveSpaces,
  selectEventTypes,
  selectWorkers,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectActiveMembers} from '../../store/team/selectors';
import SettingsSection from './SettingsSection';

const BusinessSection = () => {
  const navigation = useNavigation();
  const {isCompact} = useLayoutSize();
  const {workspace, member} = useWorkspace();
  const spaces = useAppSelector(selectActiveSpaces);
  const members = useAppSelector(selectActiveMembers);
  const workers = useAppSelector(selectWorkers);
  const eventTypes = useAppSelector(selectEventTypes);
  const region = joinDetails(
    getZoneCity(workspace.timeZone),
    workspace.currency,
  );

  if (!canManageWorkspace(member)) {
    return null;
  }
  return (
    <SettingsSection title="Business">
      <ListRow
        title="Spaces"
        value={String(spaces.length)}
        leading={<IconTile icon={DoorOpen} />}
        onPress={() => navigation.navigate('Spaces')}
      />
      <ListRow
        title="Team"
        value={String(members.length)}
        leading={<IconTile icon={Users} />}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        title="Personnel"
        value={String(workers.length)}
        leading={<IconTile icon={IdCard} />}
        onPress={() => navigation.navigate('Personnel')}
      />
      <ListRow
        title="Event types"
        value={String(eventTypes.length)}
        leading={<IconTile icon={TagIcon} />}
        onPress={() => navigation.navigate('EventTypes')}
      />
      {canAdministerWorkspace(member) && (
        <ListRow
          title="Business details"
          value={isCompact ? undefined : region}
          leading={<IconTile icon={Globe} />}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      )}
    </SettingsSection>
  );
};

export default BusinessSection;
