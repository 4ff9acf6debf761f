import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import Tag from '../../components/Tag';
import {RADIUS, SPACING} from '../../constants/theme';
import {useOperation} from '../../hooks/useOperation';
import {createThemedStyles} from '../../hooks/useTheme';
import {revokeCalendarFeed} from '../../store/calendarFeed/operations';
import {showToast} from '../../utils/toast';
import ConfirmedActionRow from '../Settings/ConfirmedActionRow';
import LinkContentsCard from './LinkContentsCard';
import SubscribeCard from './SubscribeCard';

type ActiveLinkProps = {url: string; onRevoked: () => void};

const ActiveLink = ({url, onRevoked}: ActiveLinkProps) => {
  const styles = useStyles();
  const revocation = useOperation(revokeCalendarFeed);

  const revokeLink = async (): Promise<void> => {
    if ((await revocation.run()).ok) {
      onRevoked();
      showToast('Calendar link turned off');
    }
  };

  return (
    <>
      <Card style={styles.card}>
        <SectionHeader
          title="Your link"
          action={<Tag label="On" tone="success" icon={Check} />}
        />
        <View style={styles.url}>
          <AppText
            variant="detail"
            selectable
            numberOfLines={1}
            ellipsizeMode="middle">
            {url}
          </AppText>
        </View>
        <AppText variant="detail" color="textMuted">
          Anyone who has it can see your bookings, but can’t change them. It
          stops working if you are no longer an owner or manager here.
        </AppText>
      </Card>
      <SubscribeCard />
      <LinkContentsCard />
      <RowGroup>
        <ConfirmedActionRow
          title="Turn off link"
          icon={Unlink}
          question="Turn off this link?"
          consequence="Every calendar that uses it stops updating. Turning it on again gives you a new link."
          isRunning={revocation.isRunning}
          onConfirm={revokeLink}
        />
      </RowGroup>
    </>
  );
};

export default ActiveLink;

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.sm, paddingBottom: SPACING.lg},
  url: {
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
