import {StackActions, useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';

/** The action of a pushed screen's empty state. */
const OpenCalendarButton = () => {
  const navigation = useNavigation();
  return (
    <Button
      label="Open Calendar"
      variant="secondary"
      onPress={() =>
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Calendar'}))
      }
    />
  );
};

export default OpenCalendarButton;
