import {StackActions, useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import {SPACING} from '../../constants/theme';
import {formatPhoneNumber} from '../../domain/phoneNumbers';
import type {Booking} from '../../domain/types';

type ClientCardProps = {booking: Booking};

const ClientCard = ({
  booking: {id, clientPhone, clientEmail},
}: ClientCardProps) => {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SectionHeader title="Client" />
      {!!clientPhone && (
        <ListRow
          leading={<IconTile icon={Phone} tone="neutral" />}
          title={formatPhoneNumber(clientPhone)}
        />
      )}
      {!!clientEmail && (
        <ListRow
          leading={<IconTile icon={Mail} tone="neutral" />}
          title={clientEmail}
        />
      )}
      <ListRow
        leading={<IconTile icon={CalendarDays} />}
        title="Other bookings"
        onPress={() =>
          navigation.dispatch(
            StackActions.push('ClientBookings', {bookingId: id}),
          )
        }
      />
    </Card>
  );
};

export default ClientCard;

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.sm},
});
