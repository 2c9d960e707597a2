import { z } from 'zod';

export const emailSchema = z.string().trim().pipe(z.email('Enter your email address.'));
export const passwordSchema = z.string().min(1, 'Enter your password.');
export const newPasswordSchema = z
  .string()
  .min(8, 'Use 8 characters or more.')
  .max(256, 'Use 256 characters or fewer.');
export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{8}$/, 'Enter the 8 digits from the email.');
