import { z } from 'zod';
import { email, requiredText, text } from './fields.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const MAX_NAME_LENGTH = 120;
export const MAX_BIO_LENGTH = 300;

export const VISIBILITIES = ['public', 'contacts', 'nobody'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export interface User {
  id: string;
  email: string;
  name: string;
  title: string;
  company: string;
  bio: string;
  photoUrl: string | null;
  visibility: Visibility;
  connectCode: string;
  createdAt: string;
}

export interface SignIn {
  token: string;
  user: User;
}

export const codeRequest = z.object({ email });
export type CodeRequest = z.infer<typeof codeRequest>;

export const codeGuess = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});
export type CodeGuess = z.infer<typeof codeGuess>;

export const profile = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  title: text(MAX_NAME_LENGTH),
  company: text(MAX_NAME_LENGTH),
  bio: text(MAX_BIO_LENGTH),
  visibility: z.enum(VISIBILITIES, 'Choose who can see your profile.'),
});
export type Profile = z.infer<typeof profile>;

export const profileChanges = profile.partial();
export type ProfileChanges = z.infer<typeof profileChanges>;
