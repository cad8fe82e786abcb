import { z } from 'zod';
import { idSchema, timestampSchema } from '../api';

export const APP_LANGUAGES = ['en', 'es', 'fr', 'de', 'ja'] as const;
export const appLanguageSchema = z.enum(APP_LANGUAGES);
export type AppLanguage = z.infer<typeof appLanguageSchema>;

/** ISO 3166-1 alpha-2. */
export const regionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);

/** A BCP 47 tag such as `pt-BR`, or a language's name. */
export const aiLanguageSchema = z
  .string()
  .trim()
  .regex(/^[\p{L}\p{M}\d ()-]{2,40}$/u);

/** Sent with a sign-in. `language` becomes the `aiLanguage` of a new user. */
export const deviceLocaleSchema = z
  .object({ region: regionSchema, language: appLanguageSchema })
  .partial();
export type DeviceLocale = z.infer<typeof deviceLocaleSchema>;

export const SIGN_IN_CODE_LENGTH = 6;
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .max(64);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: timestampSchema,
  region: z.string().length(2),
  aiLanguage: z.string(),
  aiEnabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
