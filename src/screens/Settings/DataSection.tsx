import {useNavigation} from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {canManageWorkspace} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import CalendarLinkRow from '../CalendarLink/CalendarLinkRow';
import SettingsSection from './SettingsSection';

const DataSection = () => {
  const navigation = useNavigation();
  if (!canManageWorkspace(useWorkspace().member)) {
    return null;
  }
  return (
    <SettingsSection title="Your data">
      <ListRow
        title="Import bookings"
        leading={<IconTile icon={FileUp} />}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        title="Export bookings"
        leading={<IconTile icon={FileDown} />}
        onPress={() => navigation.navigate('Export')}
      />
      <CalendarLinkRow />
    </SettingsSection>
  );
};

export default DataSection;
