import forge from 'node-forge';

import type { Envelope } from '../../src/api/generated';
import type { NotificationPayload } from '../../src/notifications/appNotification';
import type { Outbox, PushGateway } from '../../src/platform/notificationServices';
import { generateId } from '../../src/utils/generateId';
import keys from '../fixtures/envelopes.json';

const { createBuffer, encode64 } = forge.util;
const { sha256 } = forge.md;

function signText(text: string): string {
  const scheme = forge.pss.create({
    md: sha256.create(),
    mgf: forge.mgf.mgf1.create(sha256.create()),
    saltLength: 32,
  });
  const privateKey = forge.pki.privateKeyFromPem(keys.hostPrivateKey);
  return encode64(privateKey.sign(sha256.create().update(text), scheme));
}

/** Emits ciphertext on demand, for a device that has the keys of dev/fixtures/envelopes.json. */
export class FakePushGateway implements PushGateway {
  readonly acknowledgedIds = new Set<string>();
  private envelopes: Envelope[] = [];
  private key?: { contentKey: string; wrappedKey: string };
  private onOutbox?: (outbox: Outbox) => void;

  register(onOutbox: (outbox: Outbox) => void): void {
    this.onOutbox = onOutbox;
  }

  requestOutbox(): void {
    this.onOutbox?.({
      envelopes: this.envelopes.filter(({ id }) => !this.acknowledgedIds.has(id)),
      activeIds: this.envelopes.map(({ id }) => id),
    });
  }

  acknowledge(envelopeIds: string[]): void {
    envelopeIds.forEach(id => this.acknowledgedIds.add(id));
  }

  /** Adds `envelopes` to the outbox and delivers it. */
  emit(...envelopes: Envelope[]): void {
    this.envelopes.push(...envelopes);
    this.requestOutbox();
  }

  withdraw(envelopeId: string): void {
    this.envelopes = this.envelopes.filter(({ id }) => id !== envelopeId);
    this.requestOutbox();
  }

  createEnvelope(payload: NotificationPayload): Envelope {
    const { contentKey, wrappedKey } = (this.key ??= createKey());
    const iv = forge.random.getBytesSync(12);
    const cipher = forge.cipher.createCipher('AES-GCM', contentKey);
    cipher.start({ iv });
    cipher.update(createBuffer(JSON.stringify(payload), 'utf8'));
    cipher.finish();
    const ciphertext = encode64(cipher.output.getBytes() + cipher.mode.tag.getBytes());
    const fields = { id: generateId(), wrappedKey, nonce: encode64(iv), ciphertext };
    const signedText = ['moggy-notification-v1', ...Object.values(fields)].join('.');
    return { ...fields, signature: signText(signedText) };
  }
}

function createKey() {
  const contentKey = forge.random.getBytesSync(32);
  const publicKey = forge.pki.publicKeyFromPem(keys.devicePublicKey);
  const wrappedKey = encode64(publicKey.encrypt(contentKey, 'RSA-OAEP', { md: sha256.create() }));
  return { contentKey, wrappedKey };
}
