import {registerRootComponent} from 'expo';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';

import {App} from '../../App';
import {Panel} from './Panel';
import {services} from './services';

// The bottom sheet calls this by its React Native name, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

registerRootComponent(() => <App services={services} />);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
