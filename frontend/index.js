// The phone entry: builds the native services and hands them to App.
import './src/services/native/installTextDecoder.js';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from './App.js';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/services/native/createNativePlatform.js';

const platform = createNativePlatform({ apiUrl: Config.API_URL });

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
