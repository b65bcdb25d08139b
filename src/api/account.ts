import {z} from 'zod';

import type {Me} from '@domain/members';
import type {Shop, Unsaved} from '@domain/records';
import {answerOf, type Api} from './client';

const meShape = z.object({phone: z.string(), colleagues: z.array(z.unknown())});

export async function requestCode(api: Api, phone: string): Promise<void> {
  await answerOf(
    api.post('/auth/otp/request', {phone}),
    z.object({sent: z.literal(true)}),
  );
}

export async function verifyCode(
  api: Api,
  phone: string,
  code: string,
  device: string | null,
): Promise<string> {
  const {token} = await answerOf(
    api.post<{token: string}>('/auth/otp/verify', {phone, code, device}),
    z.object({token: z.string()}),
  );
  return token;
}

export function fetchMe(api: Api): Promise<Me> {
  return answerOf(api.get<Me>('/me'), meShape);
}

export function createShop(
  api: Api,
  shop: Unsaved<Shop> & {ownerId?: string},
): Promise<Me> {
  return answerOf(api.post<Me>('/shops', shop), meShape);
}

export async function endSession(api: Api): Promise<void> {
  await api.delete('/auth/session');
}
