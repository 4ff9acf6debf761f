import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import IconButton from '../../components/IconButton';

/** Opens Search from a tab's header. */
const SearchButton = () => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label="Search"
      variant="header"
      onPress={() => navigation.navigate('Search')}
    />
  );
};

export default SearchButton;
