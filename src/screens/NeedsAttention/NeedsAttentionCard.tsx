import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {shallowEqual} from 'react-redux';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {canCreateBooking, canEditPayments} from '../../domain/permissions';
import {formatCount, joinDetails} from '../../domain/text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectAttentionSummary} from '../../store/bookings/attentionSelectors';
import {MAX_OLDER_BALANCE_COUNT} from '../../store/bookings/olderBalances';
import {useAppSelector} from '../../store/hooks';

const formatDueCount = (dueCount: number): string =>
  dueCount < MAX_OLDER_BALANCE_COUNT
    ? formatCount(dueCount, 'balance')
    : `${MAX_OLDER_BALANCE_COUNT}+ balances`;

/** Renders nothing when no booking needs attention, or the member may only read bookings. */
const NeedsAttentionCard = () => {
  const navigation = useNavigation();
  const {member} = useWorkspace();
  const {unconfirmedCount, dueCount} = useAppSelector(
    selectAttentionSummary,
    shallowEqual,
  );
  return (
    (canCreateBooking(member) || canEditPayments(member)) &&
    unconfirmedCount + dueCount > 0 && (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CircleAlert} tone="warning" />}
          title="Needs attention"
          subtitle={joinDetails(
            unconfirmedCount > 0 && `${unconfirmedCount} to confirm`,
            dueCount > 0 && `${formatDueCount(dueCount)} due`,
          )}
          onPress={() => navigation.navigate('NeedsAttention')}
        />
      </RowGroup>
    )
  );
};

export default NeedsAttentionCard;
