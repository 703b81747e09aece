import { z } from 'zod';
import { email } from './schemas.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

export const emailCode = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'Enter the six digits from the email.');

export const codeRequestSchema = z.object({ email });
export const codeAnswerSchema = z.object({ email, code: emailCode });
