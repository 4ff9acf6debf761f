import {useNavigation} from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import {useRemoteData} from '../../hooks/useRemoteData';
import {loadCalendarFeed} from '../../store/calendarFeed/operations';

const CalendarLinkRow = () => {
  const navigation = useNavigation();
  const {data: feed} = useRemoteData(loadCalendarFeed);
  return (
    <ListRow
      title="Calendar link"
      value={feed && (feed.url === null ? 'Off' : 'On')}
      leading={<IconTile icon={CalendarSync} />}
      onPress={() => navigation.navigate('CalendarLink')}
    />
  );
};

export default CalendarLinkRow;
