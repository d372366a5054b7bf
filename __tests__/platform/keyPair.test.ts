import { generateKeyPair } from '../../src/platform/keyPair';

test('no key is generated without a secure random source', async () => {
  jest.replaceProperty(globalThis, 'crypto', undefined);

  await expect(generateKeyPair()).rejects.toThrow('secure random source');
});
