import * as z from 'zod';
import { instantSchema } from '../records';

const MAX_ID_TOKEN_LENGTH = 8192;

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(MAX_ID_TOKEN_LENGTH),
  ageConfirmed: z.literal(true),
  disclaimerAcceptedAt: instantSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const userSchema = z.object({
  id: z.string(),
  googleSub: z.string(),
  createdAt: instantSchema,
  ageConfirmed: z.boolean(),
  disclaimerAcceptedAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
