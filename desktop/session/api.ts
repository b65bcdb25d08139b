import axios, {type AxiosInstance} from 'axios';

import {useSession} from './store';

const TIMEOUT_MS = 20_000;
/** Often enough that a sale shows within two seconds of reaching the server. */
const ASK_EVERY_MS = 750;

export function apiFor(token?: string, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    signal,
    timeout: TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    // A Wi-Fi sign-in page answers 200 too, but not in JSON.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
}

export function pause(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ASK_EVERY_MS));
}

/** Asks until the server answers, and meanwhile says that the connection is lost. It fails only when the session is over. */
export async function keepAsking<T>(ask: () => Promise<{data: T}>): Promise<T> {
  for (;;) {
    try {
      const {data} = await ask();
      useSession.setState({isOffline: false});
      return data;
    } catch (error) {
      const isRefused = axios.isAxiosError(error) && error.status === 401;
      if (isRefused || axios.isCancel(error)) throw error;
      useSession.setState({isOffline: true});
      await pause();
    }
  }
}
