import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import type {TurnaroundResponse} from '../../api/schema';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import RowGroup from '../../components/RowGroup';
import TextButton from '../../components/TextButton';
import {describeTurnaroundMinutes} from '../../domain/spaceLabels';
import {formatCount} from '../../domain/text';
import {useOpenBooking} from '../../hooks/useOpenBooking';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {selectSpaceById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import {applyTurnaround} from '../../store/spaces/operations';
import {showToast} from '../../utils/toast';
import ConflictRow from '../Common/ConflictRow';
import OnlineButton from '../Common/OnlineButton';

const PAGE_SIZE = 20;

/** The result of a dry run for one space. */
export type TurnaroundOffer = TurnaroundResponse & {spaceId: string};

type TurnaroundSheetProps = {
  offer: TurnaroundOffer;
  onClose: () => void;
};

const TurnaroundSheet = ({
  offer: {spaceId, updatedCount, conflictingBookings},
  onClose,
}: TurnaroundSheetProps) => {
  const overlay = useOverlay(onClose);
  const openBooking = useOpenBooking();
  const space = useAppSelector(state => selectSpaceById(state, spaceId));
  const application = useOperation(applyTurnaround);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  const updateBookings = async (): Promise<void> => {
    const result = await application.run(spaceId);
    if (result.ok) {
      overlay.close(() =>
        showToast(
          `${formatCount(result.value.updatedCount, 'booking')} updated`,
        ),
      );
    }
  };

  return (
    <Sheet
      overlay={overlay}
      title="Apply to future bookings?"
      footer={
        <>
          {updatedCount > 0 && (
            <OnlineButton
              label={`Apply to ${formatCount(updatedCount, 'booking')}`}
              onPress={updateBookings}
              isLoading={application.isRunning}
            />
          )}
          <Button
            label="New bookings only"
            variant="secondary"
            onPress={overlay.close}
          />
        </>
      }>
      {space && (
        <AppText color="textMuted">
          New bookings in {space.name} get{' '}
          <AppText variant="bodyStrong">
            {describeTurnaroundMinutes(space) || 'no set-up or clean-up time'}
          </AppText>
          .
        </AppText>
      )}
      {updatedCount > 0 && (
        <Notice
          tone="success"
          icon={Check}
          text={`This fits ${formatCount(updatedCount, 'future booking')}.`}
        />
      )}
      {conflictingBookings.length > 0 && (
        <>
          <Notice
            tone="warning"
            text={`There’s no room around ${formatCount(conflictingBookings.length, 'booking')}, which won’t change.`}
          />
          <RowGroup>
            {conflictingBookings.slice(0, shownCount).map(booking => (
              <ConflictRow
                key={booking.id}
                conflict={{kind: 'booking', item: booking}}
                onPress={() => overlay.close(() => openBooking(booking.id))}
              />
            ))}
            {conflictingBookings.length > shownCount && (
              <TextButton
                label="Show more"
                onPress={() => setShownCount(shownCount + PAGE_SIZE)}
              />
            )}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
};

export default TurnaroundSheet;
