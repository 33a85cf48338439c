import { z } from 'zod';
import { isTimeZone } from '../fridge/days';
import { PLANS, SUBSCRIPTION_STATUSES } from '../membership/billing';
import { TIERS } from '../membership/tiers';
import { DIETS } from '../safety/restrictions';
import { idField, instantField, nameField, textField } from './fields';
import { LIMITS } from './limits';

export const GOALS = ['balanced', 'lose', 'maintain', 'gain'] as const;
export type Goal = (typeof GOALS)[number];

const terms = z.array(nameField).max(LIMITS.termsPerList);
const termListsSchema = z.strictObject({
  diets: z.array(z.enum(DIETS)).max(LIMITS.termsPerList),
  allergies: terms,
  intolerances: terms,
  dislikes: terms,
});
export type TermList = keyof z.infer<typeof termListsSchema>;

export const preferencesSchema = termListsSchema.extend({
  goal: z.enum(GOALS),
  servings: z.int().min(1).max(LIMITS.servings),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const alertLeadDays = z.int().min(1).max(3);
const timeZone = textField(64).refine(isTimeZone, 'Use a time zone name such as Europe/Paris.');

export const userSchema = z
  .object({
    id: idField,
    email: z.string(),
    createdAt: instantField,
    isPro: z.boolean(),
    subscription: z
      .object({ plan: z.enum(PLANS), status: z.enum(SUBSCRIPTION_STATUSES), expiresAt: instantField })
      .nullable(),
    points: z.int(),
    tier: z.enum(TIERS),
    alertLeadDays,
    timeZone: z.string(),
    onboarded: z.boolean().describe('Whether the preferences wizard has been completed.'),
    preferences: preferencesSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = z
  .object({
    alertLeadDays,
    timeZone,
    onboarded: z.boolean().describe('Only `true` has an effect.'),
    preferences: preferencesSchema.partial().describe('A list given here replaces the stored one.'),
    addTerms: termListsSchema.partial().describe('Added to the stored lists.'),
    removeTerms: termListsSchema.partial().describe('Removed from the stored lists.'),
  })
  .partial()
  .overwrite(({ onboarded, ...change }) => (onboarded ? { ...change, onboarded } : change));
export type UserChange = z.infer<typeof userChangeSchema>;

const EMAIL_MESSAGE = 'Enter an e-mail address such as sam@example.com.';
export const codeRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_MESSAGE).check(z.email(EMAIL_MESSAGE)),
});

export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const providerSchema = z.object({ id: z.string(), name: z.string() });
export const socialStartSchema = z.object({
  url: z.string().describe('Open this in a browser. It ends on the app link `sign-in?code=…` or `?error=…`.'),
  secret: z.string().describe('Keep this until the browser returns.'),
});
export const socialAnswerSchema = z.object({ code: textField(200), secret: textField(200) });
