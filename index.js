import {AppRegistry} from 'react-native';
import {createNativePlatform} from '@/native/createNativePlatform';
import {App} from './App';
import {name as appName} from './app.json';

const platform = createNativePlatform();

function PhoneApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
