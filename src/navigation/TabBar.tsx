import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import {View} from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {CONTENT_COLUMN, RADIUS, TAB_BAR_HEIGHT} from '../constants/theme';
import {createThemedStyles} from '../hooks/useTheme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Today: Sun,
  Calendar: CalendarDays,
  Reminders: Bell,
  Settings,
};

const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View
                style={[styles.iconPill, isSelected && styles.selectedPill]}>
                <Icon icon={TAB_ICONS[name]} size={22} color={color} />
              </View>
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

export default TabBar;

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {...CONTENT_COLUMN, height: TAB_BAR_HEIGHT, flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  iconPill: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.primaryTint},
}));
