import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {canManageWorkspace} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import SettingsSection from './SettingsSection';

const InsightsSection = () => {
  const navigation = useNavigation();
  const {member} = useWorkspace();
  if (!canManageWorkspace(member)) {
    return null;
  }
  return (
    <SettingsSection title="Insights">
      <ListRow
        title="Reports"
        leading={<IconTile icon={ChartColumn} />}
        onPress={() => navigation.navigate('Reports')}
      />
      <ListRow
        title="Activity"
        leading={<IconTile icon={ScrollText} />}
        onPress={() => navigation.navigate('Activity')}
      />
    </SettingsSection>
  );
};

export default InsightsSection;
