// The dev browser entry: the real app on browser stand-ins for the phone's native libraries.
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../frontend/App.js';
import { createBrowserPlatform } from './createBrowserPlatform.js';
import { emulateFontScale } from './emulateFontScale.js';
import { emulateTouchScreen } from './emulateTouchScreen.js';

// The end-to-end tests share one build between servers, so they set the address at run time.
const apiUrl = window.rookscoutApiUrl ?? import.meta.env.API_URL;

// A phone has its fonts installed; loading them now keeps them available offline.
document.fonts.forEach((font) => font.load());

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));
emulateTouchScreen();

// On by default on phones alone. Without it, inactive tabs stay in the focus order.
enableScreens();

AppRegistry.registerComponent('Rookscout', () => App);
const launchOptions = {
  rootTag: document.getElementById('root'),
  initialProps: { platform: createBrowserPlatform({ apiUrl }) },
};
let application = AppRegistry.runApplication('Rookscout', launchOptions);

// What Android does when the text size changes: App mounts again in the same JavaScript runtime.
window.recreateActivity = () => {
  application.unmount();
  application = AppRegistry.runApplication('Rookscout', launchOptions);
};
