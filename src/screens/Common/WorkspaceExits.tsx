import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import TextButton from '../../components/TextButton';
import {useAppSelector} from '../../store/hooks';
import {selectOtherMemberships} from '../../store/memberships/selectors';
import {workspaceSelected} from '../../store/session/slice';
import SignOutLink from './SignOutLink';

/** For a workspace that cannot be shown, where Settings is unreachable. */
const WorkspaceExits = () => {
  const dispatch = useDispatch();
  const otherMemberships = useAppSelector(selectOtherMemberships);
  return (
    <>
      {otherMemberships.map(({workspaceId, workspaceName}) => (
        <TextButton
          key={workspaceId}
          label={`Switch to ${workspaceName}`}
          onPress={() => dispatch(workspaceSelected(workspaceId))}
          style={styles.link}
        />
      ))}
      <SignOutLink />
    </>
  );
};

export default WorkspaceExits;

const styles = StyleSheet.create({
  link: {alignSelf: 'center'},
});
