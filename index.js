// Expo also gives Hermes TextDecoder, URL and structuredClone.
import {registerRootComponent} from 'expo';

import {App} from './App';
import {services} from './src/native';

registerRootComponent(() => <App services={services} />);
