import {View} from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import {describeBookingDifferences} from '../../domain/bookingDifferences';
import type {Booking} from '../../domain/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useHistoryContext} from '../../hooks/useHistoryContext';

type ReloadSummaryProps = {previous: Booking; latest: Booking};

const ReloadSummary = ({previous, latest}: ReloadSummaryProps) => {
  const lines = describeBookingDifferences(
    previous,
    latest,
    useHistoryContext(),
  );
  useAnnouncement(lines.join('. '));
  return (
    <Notice tone="info" text="Changed while you were editing">
      <View>
        {lines.map(line => (
          <AppText key={line} variant="label" selectable>
            {line}
          </AppText>
        ))}
      </View>
      <AppText variant="detail">
        The fields that you changed keep what you entered.
      </AppText>
    </Notice>
  );
};

export default ReloadSummary;
