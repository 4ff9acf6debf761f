import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {
  canCreateBooking,
  canEditPayments,
  canManageWorkspace,
} from '../../domain/permissions';
import {useWorkspace} from '../../hooks/useWorkspace';
import SettingsSection from '../Settings/SettingsSection';

/** Lists a staff member's permissions, since other screens hide the actions that are not permitted. */
const AccessSection = () => {
  const {member} = useWorkspace();
  if (canManageWorkspace(member)) {
    return null;
  }
  const permissions = [
    {title: 'See the calendar', icon: CalendarDays, isGranted: true},
    {
      title: 'Take bookings',
      icon: CalendarPlus,
      isGranted: canCreateBooking(member),
    },
    {
      title: 'Record payments',
      icon: Banknote,
      isGranted: canEditPayments(member),
    },
  ];
  return (
    <SettingsSection title="Your access">
      {permissions.map(({title, icon, isGranted}) => (
        <ListRow
          key={title}
          title={title}
          subtitle={isGranted ? 'Allowed' : 'Off. The owner can turn it on.'}
          leading={
            <IconTile icon={icon} tone={isGranted ? 'success' : 'neutral'} />
          }
        />
      ))}
    </SettingsSection>
  );
};

export default AccessSection;
