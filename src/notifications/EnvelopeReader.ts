import forge from 'node-forge';

import type { Envelope } from '../api/generated';
import type { Pairing } from '../session/pairing';
import { type AppNotification, createNotice, type NotificationPayload } from './appNotification';

const FORMAT_NAME = 'moggy-notification-v1';
const SALT_LENGTH_BYTES = 32;
const TAG_LENGTH_BYTES = 16;

const { createBuffer, decode64, decodeUtf8 } = forge.util;
const { sha256 } = forge.md;

/** Verifies and decrypts the host's envelopes. docs/notifications.md has the format. */
export class EnvelopeReader {
  // An RSA decryption blocks Hermes for half a second, and the host reuses one wrapped key.
  private lastKey?: { wrappedKey: string; contentKey: string };

  constructor(private readonly keys: Pick<Pairing, 'hostPublicKey' | 'devicePrivateKey'>) {}

  /** Returns a generic notification, with no card and no actions, if any step fails. */
  readNotification(envelope: Envelope): AppNotification {
    try {
      this.verifySignature(envelope);
      return { ...this.decryptPayload(envelope), id: envelope.id };
    } catch {
      return createNotice(
        envelope.id,
        'Update from your computer',
        'Open Moggy to see what changed.',
      );
    }
  }

  private verifySignature({ id, wrappedKey, nonce, ciphertext, signature }: Envelope): void {
    const signedText = [FORMAT_NAME, id, wrappedKey, nonce, ciphertext].join('.');
    const digest = sha256.create().update(signedText, 'utf8').digest().getBytes();
    const scheme = forge.pss.create({
      md: sha256.create(),
      mgf: forge.mgf.mgf1.create(sha256.create()),
      saltLength: SALT_LENGTH_BYTES,
    });
    const publicKey = forge.pki.publicKeyFromPem(this.keys.hostPublicKey);
    if (!publicKey.verify(digest, decode64(signature), scheme)) {
      throw new Error(`The signature of envelope ${id} does not match hostPublicKey.`);
    }
  }

  private decryptPayload({ id, wrappedKey, nonce, ciphertext }: Envelope): NotificationPayload {
    const bytes = decode64(ciphertext);
    const decipher = forge.cipher.createDecipher('AES-GCM', this.unwrapKey(wrappedKey));
    decipher.start({ iv: decode64(nonce), tag: createBuffer(bytes.slice(-TAG_LENGTH_BYTES)) });
    decipher.update(createBuffer(bytes.slice(0, -TAG_LENGTH_BYTES)));
    if (!decipher.finish()) {
      throw new Error(`The authentication tag of envelope ${id} does not match.`);
    }
    return JSON.parse(decodeUtf8(decipher.output.getBytes()));
  }

  private unwrapKey(wrappedKey: string): string {
    if (this.lastKey?.wrappedKey !== wrappedKey) {
      const privateKey = forge.pki.privateKeyFromPem(this.keys.devicePrivateKey);
      const options = { md: sha256.create() };
      const contentKey = privateKey.decrypt(decode64(wrappedKey), 'RSA-OAEP', options);
      this.lastKey = { wrappedKey, contentKey };
    }
    return this.lastKey.contentKey;
  }
}
