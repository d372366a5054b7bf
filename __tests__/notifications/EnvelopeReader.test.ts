import forge from 'node-forge';

import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import fixture from '../../dev/fixtures/envelopes.json';
import type { NotificationPayload } from '../../src/notifications/appNotification';
import { EnvelopeReader } from '../../src/notifications/EnvelopeReader';

afterEach(() => jest.restoreAllMocks());

test.each(fixture.valid)('the host’s $payload.kind envelope decrypts', ({ envelope, payload }) => {
  const notification = new EnvelopeReader(fixture).readNotification(envelope);

  expect(notification).toEqual({ ...payload, id: envelope.id });
});

test.each(fixture.invalid)('an envelope with $defect gives the generic text', ({ envelope }) => {
  const notification = new EnvelopeReader(fixture).readNotification(envelope);

  expect(notification).toMatchObject({ title: 'Update from your computer', card: null });
});

test('50 envelopes cost one RSA decryption', () => {
  const gateway = new FakePushGateway();
  const payload = fixture.valid[0]!.payload as NotificationPayload;
  const envelopes = Array.from({ length: 50 }, () => gateway.createEnvelope(payload));
  const privateKey = forge.pki.privateKeyFromPem(fixture.devicePrivateKey);
  jest.spyOn(forge.pki, 'privateKeyFromPem').mockReturnValue(privateKey);
  const decrypt = jest.spyOn(privateKey, 'decrypt');
  const reader = new EnvelopeReader(fixture);

  const titles = envelopes.map(envelope => reader.readNotification(envelope).title);

  expect(titles).toEqual(Array(50).fill(payload.title));
  expect(decrypt).toHaveBeenCalledTimes(1);
});
