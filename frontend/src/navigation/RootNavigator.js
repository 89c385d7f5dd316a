import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import Deferred from '../components/Deferred.js';
import { RetainedStateProvider } from '../hooks/useRetainedState.js';
import { useServices } from '../hooks/useServices.js';
import { selectHasSessionExpired, selectUserId } from '../store/sessionSlice.js';
import { useAppearance } from '../theme/AppearanceContext.js';
import { HasTabBarContext } from '../theme/layout.js';
import { ignoreRepeatedActions } from './ignoreRepeatedActions.js';
import { ACCOUNT_SCOPED_SCREEN_NAMES, FULL_SCREENS, TAB_STACK_SCREENS, TABS } from './routes.js';
import ScreenErrorBoundary from './ScreenErrorBoundary.js';
import TabBar from './TabBar.js';
import {
  useConflictAnnouncement,
  useDiscardedRenameAnnouncement,
  useImportAnnouncement,
  useIncomingFiles,
} from './useLibraryEvents.js';

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// Boards reach the screen's edge, where iOS's back swipe would take an a-file piece's drag.
const FULL_SCREEN_OPTIONS = { ...STACK_OPTIONS, gestureEnabled: false };
// TabBar floats over the screens in every layout. Changing `tabBarPosition` would reorder the
// navigator's views on rotation, which resets their focus and scroll positions.
const TAB_OPTIONS = { headerShown: false };

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

function renderScreenLayout({ navigation, children }) {
  return (
    <ScreenErrorBoundary navigation={navigation}>
      <RetainedStateProvider>
        <Deferred>{children}</Deferred>
      </RetainedStateProvider>
    </ScreenErrorBoundary>
  );
}

const STACK_PROPS = { screenLayout: renderScreenLayout, UNSTABLE_router: ignoreRepeatedActions };

function renderScreens(screensByName, userId) {
  return Object.entries(screensByName).map(([name, getScreen]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getScreen}
      navigationKey={ACCOUNT_SCOPED_SCREEN_NAMES.includes(name) ? (userId ?? 'guest') : undefined}
    />
  ));
}

function TabStack({ tab }) {
  const userId = useSelector(selectUserId);
  return (
    <Stack.Navigator {...STACK_PROPS} screenOptions={STACK_OPTIONS}>
      {renderScreens({ [tab.name]: tab.getScreen, ...TAB_STACK_SCREENS }, userId)}
    </Stack.Navigator>
  );
}

function MainTabs({ navigation }) {
  useIncomingFiles(navigation);
  useImportAnnouncement(navigation);
  useConflictAnnouncement(navigation);
  useDiscardedRenameAnnouncement();
  return (
    <HasTabBarContext value>
      <Tab.Navigator
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        screenOptions={TAB_OPTIONS}
      >
        {TABS.map((tab) => (
          <Tab.Screen key={tab.id} name={`${tab.name}Tab`}>
            {() => (
              <Deferred>
                <TabStack tab={tab} />
              </Deferred>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}

export default function RootNavigator() {
  const { colors, direction, isDark } = useAppearance();
  const { navigationRef } = useServices();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const userId = useSelector(selectUserId);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    if (hasSessionExpired && navigationRef.isReady()) navigationRef.navigate('SignIn');
  }, [hasSessionExpired, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator {...STACK_PROPS} screenOptions={FULL_SCREEN_OPTIONS}>
        <Stack.Screen name="MainTabs" component={MainTabs} />
        {renderScreens({ ...FULL_SCREENS, ...TAB_STACK_SCREENS }, userId)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
