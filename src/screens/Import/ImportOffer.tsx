import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {canManageWorkspace} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {selectHasCachedBookings} from '../../store/imports/selectors';

/** Shown to an owner or manager until the workspace has a booking. */
const ImportOffer = () => {
  const navigation = useNavigation();
  const canImport = canManageWorkspace(useWorkspace().member);
  const hasBookings = useAppSelector(selectHasCachedBookings);
  if (hasBookings || !canImport) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title="Already have bookings?"
        subtitle="Import a spreadsheet or calendar"
        leading={<IconTile icon={FileUp} />}
        onPress={() => navigation.navigate('Import')}
      />
    </RowGroup>
  );
};

export default ImportOffer;
