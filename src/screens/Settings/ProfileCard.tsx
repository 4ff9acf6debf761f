import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import {SPACING} from '../../constants/theme';
import {ROLE_LABELS} from '../../domain/roles';
import {joinDetails} from '../../domain/text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session/selectors';

const ProfileCard = () => {
  const navigation = useNavigation();
  const {workspace, member} = useWorkspace();
  const {displayName} = useAppSelector(selectUser) ?? member;
  return (
    <Card style={styles.card}>
      <ListRow
        title={displayName}
        subtitle={joinDetails(ROLE_LABELS[member.role], workspace.name)}
        value="Profile"
        leading={<Avatar name={displayName} tone="primary" isLarge />}
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
};

export default ProfileCard;

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});
