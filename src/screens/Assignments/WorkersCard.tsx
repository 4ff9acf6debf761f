import {useState} from 'react';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import {getTasksByWorkerId} from '../../domain/assignments';
import {isActiveBooking} from '../../domain/conflicts';
import {canManageWorkspace} from '../../domain/permissions';
import {joinDetails} from '../../domain/text';
import type {Booking} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectWorkers} from '../../store/cache/selectors';
import {selectIsOffline} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import AssignWorkersSheet from './AssignWorkersSheet';

type WorkersCardProps = {booking: Booking};

const WorkersCard = ({booking}: WorkersCardProps) => {
  const {member} = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tasks = getTasksByWorkerId(booking);
  const workers = useAppSelector(selectWorkers).filter(({id}) => id in tasks);
  const canAssign = canManageWorkspace(member) && isActiveBooking(booking);

  if (workers.length === 0 && !canAssign && !isSheetOpen) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        title="Workers"
        action={
          canAssign && (
            <TextButton
              label="Assign"
              accessibilityLabel="Assign workers"
              isDisabled={isOffline}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {workers.length === 0 && (
        <AppText variant="detail" color="textMuted">
          No one is assigned yet.
        </AppText>
      )}
      {workers.map(({id, name, roleLabel, memberId}) => (
        <ListRow
          key={id}
          title={memberId === member.id ? `${name} (you)` : name}
          subtitle={joinDetails(roleLabel, tasks[id])}
          leading={
            <Avatar
              name={name}
              tone={memberId === member.id ? 'primary' : 'neutral'}
            />
          }
        />
      ))}
      {isSheetOpen && (
        <AssignWorkersSheet
          booking={booking}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

export default WorkersCard;
