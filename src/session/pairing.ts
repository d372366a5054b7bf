import type { PairRequest, PairResponse } from '../api/generated';
import { UNEXPECTED_ERROR } from '../api/HostError';
import { createHostTransport } from '../api/hostTransport';
import type { KeyValueStore, Services } from '../platform/services';

export const PAIRING_KEY = 'pairing';

/** Stored as one JSON item in the secure store. */
export type Pairing = PairResponse & {
  version: 1;
  baseUrl: string;
  devicePrivateKey: string;
  pairedAt: string;
};

export async function loadPairing(secureStore: KeyValueStore): Promise<Pairing | undefined> {
  const json = await secureStore.getItem(PAIRING_KEY);
  return json === null ? undefined : JSON.parse(json);
}

/** Exchanges the one-time `code` for a device token, and stores the result. */
export async function pairWithHost(
  services: Services,
  baseUrl: string,
  code: string,
): Promise<Pairing> {
  const { publicKey, privateKey } = await services.generateKeyPair();
  const body: PairRequest = { code, deviceName: services.deviceName, devicePublicKey: publicKey };
  const transport = createHostTransport(services, { baseUrl });
  const response = await transport.request<PairResponse>({ url: '/pair', method: 'POST', body });
  if (typeof response?.deviceToken !== 'string') {
    throw UNEXPECTED_ERROR;
  }
  const pairing: Pairing = {
    ...response,
    version: 1,
    baseUrl,
    devicePrivateKey: privateKey,
    pairedAt: new Date().toISOString(),
  };
  await services.secureStore.setItem(PAIRING_KEY, JSON.stringify(pairing));
  return pairing;
}
