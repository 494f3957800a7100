import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createPhoneServices} from './src/adapters/native/createPhoneServices';
import {App} from './src/App';

const services = createPhoneServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
