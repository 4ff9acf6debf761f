import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useDispatch} from 'react-redux';
import CalendarScreen from '../screens/Calendar/CalendarScreen';
import RemindersScreen from '../screens/Reminders/RemindersScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import TodayScreen from '../screens/Today/TodayScreen';
import {syncRequested} from '../store/sync/slice';
import TabBar from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const TabNavigator = () => {
  const dispatch = useDispatch();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenListeners={{focus: () => dispatch(syncRequested())}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
