import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';

export const newSecret = () => bytesToHex(randomBytes(32));

export const cipherOf = secret => managedNonce(xchacha20poly1305)(hexToBytes(secret));
