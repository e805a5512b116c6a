import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

// For what a reader of the database must not learn, such as the code in a waiting mail.
// Each `purpose` has a key of its own.
export function createSeal(signingKey, purpose = 'mail') {
  const key = Buffer.from(hkdfSync('sha256', signingKey, '', purpose, 32));
  return {
    close(message) {
      const iv = randomBytes(12);
      const cipher = createCipheriv(CIPHER, key, iv);
      const body = Buffer.concat([cipher.update(JSON.stringify(message)), cipher.final()]);
      return [iv, cipher.getAuthTag(), body].map(part => part.toString('base64')).join('.');
    },
    open(sealed) {
      const [iv, tag, body] = sealed.split('.').map(part => Buffer.from(part, 'base64'));
      const decipher = createDecipheriv(CIPHER, key, iv).setAuthTag(tag);
      return JSON.parse(Buffer.concat([decipher.update(body), decipher.final()]));
    },
  };
}
