import axios, {AxiosError} from 'axios';

import type {Network} from '@/services/network';
import {useSwitches} from '../switches';

const send = axios.getAdapter('xhr');

// Airplane mode cuts the app off. The /dev routes stand in for the phone's own parts, so they still answer.
axios.defaults.adapter = config =>
  useSwitches.getState().airplane && !config.url?.includes('/dev/')
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
    : send(config);

export const network: Network = {
  watch: listener =>
    useSwitches.subscribe((now, before) => {
      if (now.airplane !== before.airplane) listener();
    }),
};
