import { customAlphabet } from 'nanoid/non-secure';

/** Returns 32 hexadecimal digits. The ids detect repeated requests and are not secrets. */
export const generateId: () => string = customAlphabet('0123456789abcdef', 32);
