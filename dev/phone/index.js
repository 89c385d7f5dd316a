// The dev phone entry: the real native services, with the local Billing in place of a store.
import '../../frontend/src/services/native/installTextDecoder.js';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from '../../frontend/App.js';
import { name as appName } from '../../frontend/app.json';
import { createNativePlatform } from '../../frontend/src/services/native/createNativePlatform.js';
import { createLocalBilling } from '../billing/localBilling.js';

const nativePlatform = createNativePlatform({ apiUrl: Config.API_URL });
const platform = { ...nativePlatform, billing: createLocalBilling(nativePlatform.storage) };

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
