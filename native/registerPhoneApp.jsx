import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import appInfo from '../app.json';
import App from '../src/App.jsx';

const hideLaunchScreen = () => BootSplash.hide({ fade: true });

export const registerPhoneApp = ports => {
  const PhoneApp = () => <App ports={ports} onShown={hideLaunchScreen} />;
  AppRegistry.registerComponent(appInfo.name, () => PhoneApp);
};
