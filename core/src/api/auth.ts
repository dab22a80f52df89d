import { z } from 'zod';
import { idSchema, tidyName, withoutInvisibleMarks } from './fields';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_TRY_LIMIT = 3;
const EMAIL_LENGTH_LIMIT = 254;
const DISPLAY_NAME_LIMIT = 200;

export const emailAddressSchema = z
  .string('Enter your email address.')
  .transform((address) => withoutInvisibleMarks(address).replace(/[‘’]/g, "'"))
  .transform((address) => address.trim().toLowerCase())
  .pipe(
    z
      .email('Enter an address like name@example.com.')
      .max(EMAIL_LENGTH_LIMIT, `An address has at most ${EMAIL_LENGTH_LIMIT} characters.`),
  );

/** A pasted code may bring spaces, a dash or the words around it. */
export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

const codeSchema = z
  .string('Enter the code from your email.')
  .transform(digitsOf)
  .pipe(z.string().length(CODE_LENGTH, `The code has ${CODE_LENGTH} digits.`));

export const emailStartSchema = z.object({ address: emailAddressSchema });

export const emailVerifySchema = z.object({
  address: emailAddressSchema,
  code: codeSchema,
  timezone: z.string(),
});

export const PROVIDER_NAMES = ['apple', 'google'] as const;

export const providerSignInSchema = z.object({
  identityToken: z.string(),
  // The learner did not type this name, so an odd one is tidied and never costs them their sign-in.
  displayName: z
    .string()
    .overwrite((name) => tidyName(name).slice(0, DISPLAY_NAME_LIMIT))
    .nullish(),
  timezone: z.string(),
});

export const signInReplySchema = z.object({ token: z.string(), learnerId: idSchema });

export type ProviderName = (typeof PROVIDER_NAMES)[number];
export type SignInReply = z.infer<typeof signInReplySchema>;
