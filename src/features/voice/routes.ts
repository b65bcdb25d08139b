import type {Routes} from '@/navigation/routes';
import {VoiceScreen} from './screens/VoiceScreen';

export const voiceRoutes: Routes = {
  Voice: {component: VoiceScreen},
};
