/** Why the server refused. The app has a message for each. */
export type ErrorCode =
  | 'invalid'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'too_many_requests'
  | 'unavailable'
  | 'server_error'
  | 'bad_phone'
  | 'wrong_code'
  | 'code_expired'
  | 'locked'
  | 'removed'
  | 'link_expired'
  | 'already_in_shop'
  | 'future_date'
  | 'missing_record'
  | 'restored'
  | 'not_image'
  | 'storage_full';

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}
