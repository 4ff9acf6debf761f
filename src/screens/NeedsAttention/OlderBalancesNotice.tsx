import Notice from '../../components/Notice';
import TextButton from '../../components/TextButton';
import {useRemoteData} from '../../hooks/useRemoteData';
import {
  MAX_OLDER_BALANCE_COUNT,
  loadOlderBalances,
} from '../../store/bookings/olderBalances';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';

/** Says so when the list may lack balances from before last month. */
const OlderBalancesNotice = () => {
  const isOffline = useAppSelector(selectIsOffline);
  const {data, error, reload} = useRemoteData(loadOlderBalances);
  if (error && !isOffline) {
    return (
      <Notice
        tone="warning"
        text="Couldn’t check for balances from before last month.">
        <TextButton label="Retry" color="warning" onPress={reload} />
      </Notice>
    );
  }
  return (
    data?.isComplete === false && (
      <Notice
        tone="info"
        text={`From before last month, this list has the latest ${MAX_OLDER_BALANCE_COUNT} balances. Earlier ones appear as you settle these.`}
      />
    )
  );
};

export default OlderBalancesNotice;
