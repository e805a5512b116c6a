import * as z from 'zod';
import { email, fullName, optional, phone } from './common.js';

export const MIN_SEARCH_LENGTH = 2;

export const newGuardian = z.object({ fullName, phone: optional(phone), email: optional(email) });

export const addressCorrection = z.object({ email });
