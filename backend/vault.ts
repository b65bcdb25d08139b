import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** All that the server does with `DATA_KEY`. */
export interface Vault {
  /** Encrypts with AES-256-GCM. The result opens only for the same shop. */
  seal(shopId: string, plain: Buffer): Buffer;
  open(shopId: string, sealed: Buffer): Buffer;
  /** A keyed hash: with only a million codes, a plain hash would give them away. */
  hashCode(phone: string, code: string): string;
}

export function createVault(dataKey: Buffer): Vault {
  const keyFor = (use: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', dataKey, '', use, 32)));
  const sealingKey = keyFor('records');
  const codeKey = keyFor('codes');

  return {
    seal(shopId, plain) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, iv).setAAD(
        Buffer.from(shopId),
      );
      return Buffer.concat([
        iv,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open(shopId, sealed) {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        sealingKey,
        sealed.subarray(0, IV_BYTES),
        {authTagLength: TAG_BYTES},
      )
        .setAAD(Buffer.from(shopId))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
    hashCode: (phone, code) =>
      createHmac('sha256', codeKey).update(`${phone} ${code}`).digest('hex'),
  };
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
