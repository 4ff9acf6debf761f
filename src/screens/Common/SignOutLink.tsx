import {StyleSheet} from 'react-native';
import TextButton from '../../components/TextButton';
import SignOutAction from './SignOutAction';

const SignOutLink = () => (
  <SignOutAction>
    {requestSignOut => (
      <TextButton
        label="Sign out"
        onPress={requestSignOut}
        style={styles.link}
      />
    )}
  </SignOutAction>
);

export default SignOutLink;

const styles = StyleSheet.create({
  link: {alignSelf: 'center'},
});
