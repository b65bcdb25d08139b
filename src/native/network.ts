import NetInfo from '@react-native-community/netinfo';

import type {Network} from '@/services/network';

// Left alone, NetInfo polls a Google address on an iPhone. Only our own server's answer says that we are online.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  watch: listener => NetInfo.addEventListener(() => listener()),
};
