import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import type {Booking} from '../../domain/types';

type NotesCardProps = {booking: Booking};

const NotesCard = ({booking: {notes}}: NotesCardProps) =>
  notes !== '' && (
    <Card>
      <SectionHeader title="Notes" />
      <AppText selectable>{notes}</AppText>
    </Card>
  );

export default NotesCard;
