import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** `associatedData` binds the ciphertext to its row, so that it decrypts nowhere else. */
  encrypt(plaintext: Buffer | string, associatedData: string): Buffer;
  decrypt(ciphertext: Buffer, associatedData: string): Buffer;
  /** A keyed hash, for values with too little entropy for a plain one. */
  computeHmac(text: string): Buffer;
}

function deriveKey(secretKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', `letterdone ${purpose}`, 32));
}

function decryptWithKey(key: Buffer, ciphertext: Buffer, associatedData: string): Buffer {
  const decipher = createDecipheriv(CIPHER, key, ciphertext.subarray(0, IV_BYTES), {
    authTagLength: TAG_BYTES,
  })
    .setAAD(Buffer.from(associatedData))
    .setAuthTag(ciphertext.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([
    decipher.update(ciphertext.subarray(IV_BYTES + TAG_BYTES)),
    decipher.final(),
  ]);
}

/**
 * Ciphertext layout: IV, authentication tag, encrypted bytes. `previousSecretKey` only decrypts,
 * while a key rotation is under way.
 */
export function createSecrets(secretKey: Buffer, previousSecretKey?: Buffer): Secrets {
  const encryptionKey = deriveKey(secretKey, 'encryption');
  const previousKey = previousSecretKey && deriveKey(previousSecretKey, 'encryption');
  const hmacKey = deriveKey(secretKey, 'hmac');
  return {
    encrypt(plaintext, associatedData) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, iv).setAAD(Buffer.from(associatedData));
      const encrypted = [cipher.update(plaintext), cipher.final()];
      return Buffer.concat([iv, cipher.getAuthTag(), ...encrypted]);
    },
    decrypt(ciphertext, associatedData) {
      try {
        return decryptWithKey(encryptionKey, ciphertext, associatedData);
      } catch (error) {
        if (!previousKey) throw error;
        return decryptWithKey(previousKey, ciphertext, associatedData);
      }
    },
    computeHmac: (text) => createHmac('sha256', hmacKey).update(text).digest(),
  };
}
