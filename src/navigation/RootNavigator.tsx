import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import Logo from '../assets/Logo';
import {createThemedStyles, useTheme} from '../hooks/useTheme';
import {useAppSelector} from '../store/hooks';
import {
  selectSessionStage,
  selectWorkspaceId,
} from '../store/session/selectors';
import WelcomeNavigator from './WelcomeNavigator';
import WorkspaceNavigator from './WorkspaceNavigator';

const RootNavigator = () => {
  const styles = useStyles();
  const {isDark, colors} = useTheme();
  const stage = useAppSelector(selectSessionStage);
  const workspaceId = useAppSelector(selectWorkspaceId);

  if (stage === 'restoring') {
    return (
      <View style={styles.launchScreen}>
        <Logo size={96} />
      </View>
    );
  }
  return (
    // The key makes each workspace start on Today with an empty history.
    <NavigationContainer
      key={workspaceId}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {...DefaultTheme.colors, background: colors.background},
      }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {stage === 'ready' ? (
        <WorkspaceNavigator />
      ) : (
        <WelcomeNavigator stage={stage} />
      )}
    </NavigationContainer>
  );
};

export default RootNavigator;

const useStyles = createThemedStyles(colors => ({
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
