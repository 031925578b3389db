import * as z from 'zod';
import { email, id, instant } from './fields.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 12;

// Keyboards differ in how they compose an accented letter.
const password = z
  .string()
  .overwrite(typed => typed.normalize('NFC'))
  .min(1)
  .max(128);
const newPassword = password.min(MIN_PASSWORD_LENGTH);

// Codes are pasted and typed in groups: "123 456", "K7M2P-9XW4T".
const ungrouped = z
  .string()
  .overwrite(typed => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase());
const code = ungrouped.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'six_digits');
/** From the authenticator app, or a recovery code. */
const twoStepCode = ungrouped.min(1).max(32);

export const addressSchema = z.object({ email });
export const codeSchema = z.object({ code });
export const secondStepSchema = z.object({ twoStepCode });
const newPasswordSchema = z.object({ password: newPassword });
export const provedAddressSchema = z.object({ email, code });

export const passwordSignInSchema = z.object({
  email,
  password,
  twoStepCode: twoStepCode.optional(),
});

export const codeSignInSchema = provedAddressSchema.extend({
  password: newPassword.nullish(),
  twoStepCode: twoStepCode.optional(),
});

/**
 * Adds what a signed-in person shows before changing how the account opens: the password or a
 * mailed code, and the second step where it is on.
 */
const withProof = schema =>
  schema
    .extend({
      currentPassword: password.optional(),
      mailedCode: code.optional(),
      twoStepCode: twoStepCode.optional(),
    })
    .refine(proof => (proof.currentPassword ?? proof.mailedCode) !== undefined, {
      path: ['currentPassword'],
      error: 'required',
    });

export const proofSchema = withProof(z.object({}));
export const passwordChangeSchema = withProof(newPasswordSchema);
export const addressChangeSchema = withProof(addressSchema);

export const securitySchema = z.object({
  hasPassword: z.boolean(),
  twoStepOn: z.boolean(),
  recoveryCodesLeft: z.int(),
});

export const authenticatorSchema = z.object({ secret: z.string(), uri: z.string() });
export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const deviceSchema = z.object({
  id,
  system: z.string().nullable(),
  browser: z.string().nullable(),
  current: z.boolean(),
  signedInAt: instant,
  lastSeenAt: instant,
});
