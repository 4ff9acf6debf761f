import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import TextButton from '../../components/TextButton';
import {SPACING} from '../../constants/theme';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session/selectors';
import DisplayNameSheet from './DisplayNameSheet';

const IdentityCard = () => {
  const {member} = useWorkspace();
  const {displayName, email} = useAppSelector(selectUser) ?? member;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} tone="primary" isLarge />}
        trailing={
          <TextButton
            label="Edit"
            accessibilityLabel="Edit your name"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <DisplayNameSheet
          displayName={displayName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

export default IdentityCard;

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});
