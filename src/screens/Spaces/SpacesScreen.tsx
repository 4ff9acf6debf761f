import partition from 'lodash/partition';
import {useState} from 'react';
import {canAdministerWorkspace} from '../../domain/permissions';
import type {Space} from '../../domain/types';
import {useWorkspace} from '../../hooks/useWorkspace';
import {selectSpaces} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';
import RowListScreen from '../Settings/RowListScreen';
import SettingsSection from '../Settings/SettingsSection';
import SpaceRow from './SpaceRow';
import SpaceSheet from './SpaceSheet';
import TurnaroundSheet, {type TurnaroundOffer} from './TurnaroundSheet';

const SpacesScreen = () => {
  const canEdit = canAdministerWorkspace(useWorkspace().member);
  const [archivedSpaces, activeSpaces] = partition(
    useAppSelector(selectSpaces),
    'archived',
  );
  const [editor, setEditor] = useState<{space?: Space} | null>(null);
  const [offer, setOffer] = useState<TurnaroundOffer | null>(null);

  const renderSpace = (space: Space) => (
    <SpaceRow
      key={space.id}
      space={space}
      onPress={canEdit ? () => setEditor({space}) : undefined}
    />
  );

  return (
    <RowListScreen
      title="Spaces"
      description={
        canEdit
          ? 'Each hall, room or garden that’s booked on its own.'
          : 'Only the owner can add or change spaces.'
      }
      rows={activeSpaces}
      renderRow={renderSpace}
      addLabel="Add space"
      onAdd={canEdit ? () => setEditor({}) : undefined}
      footer={
        archivedSpaces.length > 0 ? (
          <SettingsSection title="Archived">
            {archivedSpaces.map(renderSpace)}
          </SettingsSection>
        ) : undefined
      }>
      {editor && (
        <SpaceSheet
          space={editor.space}
          onOfferTurnaround={setOffer}
          onClose={() => setEditor(null)}
        />
      )}
      {offer && (
        <TurnaroundSheet offer={offer} onClose={() => setOffer(null)} />
      )}
    </RowListScreen>
  );
};

export default SpacesScreen;
