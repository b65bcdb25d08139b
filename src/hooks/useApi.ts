import {useMemo} from 'react';

import {createApi, type Api} from '@/api/client';
import {useToken} from '@/store/session';
import {useServices} from './useServices';

export function useApi(): Api {
  const {serverUrl} = useServices();
  const token = useToken(state => state.token);
  return useMemo(() => createApi(serverUrl, token), [serverUrl, token]);
}
