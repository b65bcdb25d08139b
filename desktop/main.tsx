import {createRoot} from 'react-dom/client';

import {App} from './App';
import {followAddress} from './route';
import {runSessions} from './session/run';

followAddress();
runSessions();
createRoot(document.getElementById('root')!).render(<App />);
