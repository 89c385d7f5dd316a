// Every screen by route name. Each is a function so that inline requires load it on first use.
import SignInScreen from '../screens/account/SignInScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import MoreScreen from '../screens/more/MoreScreen.js';

/** Each tab is a stack named `${name}Tab`, whose first route is `name`. */
export const TABS = [
  { id: 'analyse', name: 'Home', icon: 'chart-box', getScreen: () => HomeScreen },
  { id: 'more', name: 'More', icon: 'dots-horizontal-circle', getScreen: () => MoreScreen },
];

/** Opened inside the current tab, with the tab bar visible. */
export const TAB_STACK_SCREENS = {};

/** Opened above the tabs. */
export const FULL_SCREENS = {
  SignIn: () => SignInScreen,
};
