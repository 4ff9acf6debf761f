import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import IconText from '../../components/IconText';
import SectionHeader from '../../components/SectionHeader';
import {SPACING} from '../../constants/theme';

const LinkContentsCard = () => (
  <Card style={styles.card}>
    <SectionHeader title="What the link shows" />
    <IconText
      icon={Check}
      iconColor="success"
      text="Client name, space, times and guest count"
    />
    <IconText
      icon={Check}
      iconColor="success"
      text="Future bookings and the last 90 days"
    />
    <IconText
      icon={EyeOff}
      iconColor="textMuted"
      text="Never contact details, notes or money"
    />
  </Card>
);

export default LinkContentsCard;

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingBottom: SPACING.lg},
});
