import forge from 'node-forge';

/** PEM texts: SPKI for the public key, PKCS #1 for the private key. */
export type KeyPair = { publicKey: string; privateKey: string };

export async function generateKeyPair(): Promise<KeyPair> {
  // Without Web Crypto, forge seeds from Math.random and takes half a minute on Hermes.
  const { crypto } = globalThis as { crypto?: { subtle?: object; getRandomValues?: object } };
  if (!crypto?.subtle || !crypto.getRandomValues) {
    throw new Error('Cannot generate a key: globalThis.crypto is not a secure random source.');
  }
  // Only the callback form uses crypto.subtle.
  const keys = await new Promise<forge.pki.rsa.KeyPair>((resolve, reject) => {
    forge.pki.rsa.generateKeyPair({ bits: 2048 }, (error, result) =>
      error ? reject(error) : resolve(result),
    );
  });
  return {
    publicKey: forge.pki.publicKeyToPem(keys.publicKey),
    privateKey: forge.pki.privateKeyToPem(keys.privateKey),
  };
}
