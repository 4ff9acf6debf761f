import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import {Linking, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/theme';
import {buildConfirmationText} from '../../domain/confirmationText';
import {buildEmailUrl, buildPhoneUrl} from '../../domain/contactUrls';
import type {Booking} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {useWorkspace} from '../../hooks/useWorkspace';
import {usePlatformServices} from '../../platform/PlatformContext';
import {
  selectEventTypeById,
  selectSpaceById,
} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {showErrorToast} from '../../utils/toast';
import ContactTile from './ContactTile';

const createUrlOpener = (
  url: string | null,
  failureText: string,
): (() => void) | undefined =>
  url
    ? () => Linking.openURL(url).catch(() => showErrorToast(failureText))
    : undefined;

type ContactButtonsProps = {booking: Booking};

const ContactButtons = ({booking}: ContactButtonsProps) => {
  const {workspace} = useWorkspace();
  const formatter = useFormatter();
  const {locale, shareText} = usePlatformServices();
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const eventType = useAppSelector(state =>
    selectEventTypeById(state, booking.eventTypeId),
  );
  const {clientPhone, clientEmail} = booking;
  const callUrl =
    clientPhone && buildPhoneUrl('tel', clientPhone, locale.countryCode);
  const textUrl =
    clientPhone && buildPhoneUrl('sms', clientPhone, locale.countryCode);
  const emailUrl =
    clientEmail &&
    buildEmailUrl(clientEmail, `Your booking at ${workspace.name}`);

  const shareConfirmation = (): Promise<void> =>
    shareText(
      buildConfirmationText({booking, workspace, space, eventType}, formatter),
    ).catch(() => showErrorToast('Couldn’t share this booking. Try again.'));

  return (
    <View style={styles.row}>
      <ContactTile
        label="Call"
        icon={Phone}
        onPress={createUrlOpener(callUrl, 'This device can’t make calls.')}
      />
      <ContactTile
        label="Text"
        icon={MessageCircle}
        onPress={createUrlOpener(textUrl, 'This device can’t send texts.')}
      />
      <ContactTile
        label="Email"
        icon={Mail}
        onPress={createUrlOpener(emailUrl, 'This device has no email app.')}
      />
      <ContactTile label="Share" icon={Share} onPress={shareConfirmation} />
    </View>
  );
};

export default ContactButtons;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
});
