import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import type {Conflict, Space} from '../../domain/types';
import ConflictRow from '../Common/ConflictRow';

type ConflictCardProps = {
  conflict: Conflict;
  space: Space;
};

const ConflictCard = ({conflict, space}: ConflictCardProps) => (
  <Notice
    tone="danger"
    text={`${space.name} is ${conflict.kind === 'block' ? 'blocked' : 'taken'} then`}>
    <RowGroup>
      <ConflictRow conflict={conflict} />
    </RowGroup>
  </Notice>
);

export default ConflictCard;
