import type { User, UserSettings } from '@zestover/core';
import { EntitySchema } from 'typeorm';
import { flag, instant, integer, json, key, optional, owner, text, uuid, type Owned } from './columns';

export type UserRow = UserSettings & Pick<User, 'id' | 'email' | 'createdAt' | 'points'>;

export const Users = new EntitySchema<UserRow>({
  name: 'users',
  columns: {
    id: key(uuid),
    email: text,
    createdAt: instant,
    points: integer,
    alertLeadDays: integer,
    timeZone: text,
    onboarded: flag,
    preferences: json,
  },
  indices: [{ name: 'users_by_email', columns: ['email'], unique: true }],
});

export const Sessions = new EntitySchema<Owned & { tokenHash: string; expiresAt: string }>({
  name: 'sessions',
  columns: { tokenHash: key(text), userId: owner, expiresAt: instant },
  indices: [
    { name: 'sessions_by_user', columns: ['userId'] },
    { name: 'sessions_by_expiry', columns: ['expiresAt'] },
  ],
});

/** The sessions of deleted accounts. With no owner and no date, a row says nothing about anyone. */
export const OrphanedSessions = new EntitySchema<{ tokenHash: string }>({
  name: 'orphaned_sessions',
  columns: { tokenHash: key(text) },
});

interface SignInCodeRow {
  addressHash: string;
  codeHash: string;
  tries: number;
  expiresAt: string;
}

export const SignInCodes = new EntitySchema<SignInCodeRow>({
  name: 'sign_in_codes',
  columns: { addressHash: key(text), codeHash: text, tries: integer, expiresAt: instant },
  indices: [{ name: 'sign_in_codes_by_expiry', columns: ['expiresAt'] }],
});

/** The code and the user are known once the provider has answered. */
interface SocialSignInRow {
  stateHash: string;
  provider: string;
  nonce: string;
  codeVerifier: string;
  secretHash: string;
  codeHash: string | null;
  userId: string | null;
  expiresAt: string;
}

export const SocialSignIns = new EntitySchema<SocialSignInRow>({
  name: 'social_sign_ins',
  columns: {
    stateHash: key(text),
    provider: text,
    nonce: text,
    codeVerifier: text,
    secretHash: text,
    codeHash: optional(text),
    userId: optional(owner),
    expiresAt: instant,
  },
  indices: [
    { name: 'social_sign_ins_by_code', columns: ['codeHash'] },
    { name: 'social_sign_ins_by_user', columns: ['userId'] },
    { name: 'social_sign_ins_by_expiry', columns: ['expiresAt'] },
  ],
});

export const Identities = new EntitySchema<Owned & { issuer: string; subject: string }>({
  name: 'identities',
  columns: { issuer: key(text), subject: key(text), userId: owner },
  indices: [{ name: 'identities_by_user', columns: ['userId'] }],
});

/** A user has one link at a time. */
export const ExportLinks = new EntitySchema<Owned & { codeHash: string; expiresAt: string }>({
  name: 'export_links',
  columns: { userId: key(owner), codeHash: text, expiresAt: instant },
  indices: [{ name: 'export_links_by_code', columns: ['codeHash'] }],
});
