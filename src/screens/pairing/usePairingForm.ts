import { useState } from 'react';

import { parseHostAddress } from '../../api/hostAddress';
import { getErrorCode, isHostError, UNREACHABLE_ERROR } from '../../api/HostError';
import { useSession, useSessionManager } from '../../session/SessionContext';

type PairingErrors = { address?: string; code?: string; form?: string };

function describePairingError(error: unknown): PairingErrors {
  switch (getErrorCode(error)) {
    case 'unreachable':
      return { address: UNREACHABLE_ERROR.message };
    case 'pairing_code_wrong':
      return { code: 'That code is wrong. Check it and try again.' };
    case 'pairing_code_expired':
      return { code: 'That code has expired. Run “moggy pair” for a new one.' };
    case 'unexpected':
    case 'not_found':
      return { address: 'Something answered at this address, but it isn’t Moggy.' };
    default:
      return {
        form: isHostError(error) ? error.message : 'This device couldn’t create or store its key.',
      };
  }
}

export function usePairingForm() {
  const sessionManager = useSessionManager();
  const [address, setAddress] = useState(useSession().revokedBaseUrl ?? '');
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<PairingErrors>({});
  const [isPairing, setIsPairing] = useState(false);

  async function submitPairing(addressText: string, codeText: string): Promise<void> {
    setAddress(addressText);
    setCode(codeText);
    const parsedAddress = parseHostAddress(addressText);
    const digits = codeText.replace(/[\s-]/g, '');
    const codeError = /^\d{6}$/.test(digits) ? undefined : 'Enter the 6 digits of the code.';
    setErrors({ address: parsedAddress.error, code: codeError });
    if (!('baseUrl' in parsedAddress) || codeError || isPairing) {
      return;
    }
    setIsPairing(true);
    try {
      await sessionManager.pair(parsedAddress.baseUrl, digits);
    } catch (error) {
      setErrors(describePairingError(error));
      setIsPairing(false);
    }
  }

  return { address, setAddress, code, setCode, errors, isPairing, submitPairing };
}
