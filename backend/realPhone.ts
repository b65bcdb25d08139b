import {readPhone} from '@domain/phone';
import {HttpError} from './errors';

/** The number in E.164, or a refusal. */
export function realPhone(text: string): string {
  const phone = readPhone(text);
  if (!phone)
    throw new HttpError(
      400,
      'bad_phone',
      'phone: not a real number with its country code',
    );
  return phone;
}
