import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import PhoneCalendarIllustration from '../../assets/PhoneCalendarIllustration';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import SkeletonList from '../../components/SkeletonList';
import StackScreen from '../../components/StackScreen';
import {useOperation} from '../../hooks/useOperation';
import {useRemoteData} from '../../hooks/useRemoteData';
import {usePlatformServices} from '../../platform/PlatformContext';
import {
  createCalendarFeed,
  loadCalendarFeed,
} from '../../store/calendarFeed/operations';
import OfflineBanner from '../Common/OfflineBanner';
import OnlineButton from '../Common/OnlineButton';
import ActiveLink from './ActiveLink';
import LinkContentsCard from './LinkContentsCard';

const TITLE = 'Calendar link';

const CalendarLinkScreen = () => {
  const {shareText} = usePlatformServices();
  const {
    data: feed,
    error,
    reload,
    updateData,
  } = useRemoteData(loadCalendarFeed);
  const creation = useOperation(createCalendarFeed);

  const createLink = async (): Promise<void> => {
    const result = await creation.run();
    if (result.ok) {
      updateData(() => result.value);
    }
  };

  if (!feed) {
    return (
      <StackScreen title={TITLE}>
        {error ? (
          <ErrorState title="Couldn’t load your link" onRetry={reload} />
        ) : (
          <SkeletonList />
        )}
      </StackScreen>
    );
  }
  const {url} = feed;
  if (url !== null) {
    return (
      <StackScreen
        title={TITLE}
        footer={
          <Button
            label="Share link"
            icon={Share}
            onPress={() => shareText(url)}
          />
        }>
        <OfflineBanner />
        <ActiveLink
          url={url}
          onRevoked={() => updateData(() => ({url: null}))}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={TITLE}
      footer={
        <OnlineButton
          label="Turn on link"
          icon={Link}
          isLoading={creation.isRunning}
          onPress={createLink}
        />
      }>
      <OfflineBanner />
      <EmptyState
        illustration={<PhoneCalendarIllustration />}
        title="See bookings in your own calendar"
        message="A private link shows them in Google, Apple or Outlook calendars, and keeps them up to date."
      />
      <LinkContentsCard />
    </StackScreen>
  );
};

export default CalendarLinkScreen;
