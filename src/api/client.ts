import axios, {type AxiosError, type AxiosInstance} from 'axios';
import type {z} from 'zod';

import type {ErrorBody, ErrorCode} from '@domain/errorCodes';
import {server as SERVER_MESSAGES} from '@i18n/en/server';
import {Refusal} from '@i18n/refusal';

export type Api = AxiosInstance;

const TIMEOUT_MS = 20_000;

/** The server's refusal, or `unreachable` when whatever answered was not our server. */
export class RequestFailure extends Refusal {
  readonly code: ErrorCode | 'unreachable';

  constructor(code: ErrorCode | 'unreachable') {
    super(`server.${code}`);
    this.code = code;
  }
}

function errorFor(answer: unknown): RequestFailure {
  const code = (answer as Partial<ErrorBody> | null | undefined)?.code;
  return new RequestFailure(
    code && code in SERVER_MESSAGES ? code : 'unreachable',
  );
}

/** The signal ends every request, under way or yet to come. */
export function createApi(
  serverUrl: string,
  token: string | null,
  signal?: AbortSignal,
): Api {
  const api = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    signal,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  api.interceptors.response.use(undefined, (error: AxiosError) => {
    throw errorFor(error.response?.data);
  });
  return api;
}

/** A Wi-Fi sign-in page answers 200 too, so an answer counts only if it has the right shape. */
export async function answerOf<T>(
  request: Promise<{data: T}>,
  shape: z.ZodType,
): Promise<T> {
  const {data} = await request;
  if (!shape.safeParse(data).success) throw errorFor(data);
  return data;
}
