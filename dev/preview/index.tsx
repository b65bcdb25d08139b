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

// The same goes for an input's `setSelection`.
Object.assign(HTMLInputElement.prototype, {
  setSelection: HTMLInputElement.prototype.setSelectionRange,
});

registerRootComponent(() => <App services={services} />);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
