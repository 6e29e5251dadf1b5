import {object, type InferType} from 'yup';
import {defineBoolean, defineId, defineText} from './fields';
import {LIMITS} from './limits';

export interface NotifyPrefs {
  posted: boolean;
  moved: boolean;
  scored: boolean;
  announcements: boolean;
  /** Whether notifications that no device acknowledged are emailed. */
  email: boolean;
}

export interface User {
  id: string;
  /** Null until the first sign-in is completed. */
  schoolId: string | null;
  schoolName: string | null;
  schoolTimeZone: string | null;
  /** The season of the school's latest active league, or else of its latest in registration. */
  currentSeason: string | null;
  /** Empty until the first sign-in is completed. */
  displayName: string;
  email: string;
  photoUrl: string | null;
  isAdmin: boolean;
  pushToken: string | null;
  notifyPrefs: NotifyPrefs;
  /** The teams that the user is on now. */
  teamIds: string[];
  createdAt: string;
}

export interface School {
  id: string;
  name: string;
}

export interface Schoolmate {
  id: string;
  displayName: string;
  photoUrl: string | null;
  isAdmin: boolean;
  /** Sent only to admins. */
  email?: string;
}

export const searchSchoolmatesSchema = object({
  search: defineText('Search', LIMITS.searchLength).default(''),
});

export interface SsoRequest {
  /** The school's sign-in page. */
  url: string;
  /** Stays on the device, which must present it with the code that the browser brings back. */
  deviceSecret: string;
}

export type SignInMethod = {method: 'code'} | ({method: 'sso'} & SsoRequest);

export interface SignInResult {
  token: string;
  user: User;
}

export const emailSchema = defineText('Email', 254)
  .lowercase()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/^([^+@]*)\+[^@]*@/, '$1@') : value,
  )
  .email('Enter an email such as you@school.edu.')
  .required('Enter your school email.');

export const startSignInSchema = object({
  email: emailSchema,
  returnUrl: defineText('Return address', 200),
});
export type StartSignInRequest = InferType<typeof startSignInSchema>;

export const createSessionSchema = object({
  email: emailSchema,
  code: defineText('Code', 64)
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
    )
    .required(`Enter the ${LIMITS.signInCodeLength}-digit code from the email.`),
  deviceSecret: defineText('Device secret', 64),
});
export type CreateSessionRequest = InferType<typeof createSessionSchema>;

const displayNameSchema = defineText('Name', LIMITS.displayNameLength).matches(
  /[\p{L}\p{N}]/u,
  'Enter your name.',
);

export const updateUserSchema = object({
  schoolId: defineId('School'),
  displayName: displayNameSchema,
  pushToken: defineText('Push token', 200).nullable(),
  notifyPrefs: object({
    posted: defineBoolean('posted'),
    moved: defineBoolean('moved'),
    scored: defineBoolean('scored'),
    announcements: defineBoolean('announcements'),
    email: defineBoolean('email'),
  })
    .optional()
    .default(undefined),
});
export type UpdateUserRequest = InferType<typeof updateUserSchema>;

export const welcomeSchema = object({
  schoolId: defineId('School').required('Pick your school.'),
  displayName: displayNameSchema.defined(),
});
