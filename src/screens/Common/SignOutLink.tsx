import {StyleSheet} from 'react-native';
import TextButton from '../../components/TextButton';
import {useOperation} from '../../hooks/useOperation';
import {signOut} from '../../store/session/operations';

const SignOutLink = () => {
  const signOutOperation = useOperation(signOut);
  return (
    <TextButton
      label="Sign out"
      onPress={signOutOperation.run}
      style={styles.link}
    />
  );
};

export default SignOutLink;

const styles = StyleSheet.create({
  link: {alignSelf: 'center'},
});
