import type { Person } from './person';
import type { WriteAccess } from './scopes';

export const ENDPOINTS = ['primary', 'fallback'] as const;
export type Endpoint = (typeof ENDPOINTS)[number];

/** Headers that a sign-in proxy asks for. They are secrets, like the token. */
export type ExtraHeaders = Record<string, string>;

export interface Address {
  endpoint: Endpoint;
  url: string;
  headers: ExtraHeaders;
}

/** Whether an address has been seen to lead to the signed-in account. */
export type AddressTrust = 'verified' | 'unverified' | 'mismatch';

export interface Server {
  id: string;
  primaryUrl: string;
  fallbackUrl: string | null;
  activeEndpoint: Endpoint;
  trust: Record<Endpoint, AddressTrust>;
  /** The address that the forge writes into its own links, which may be neither of the two. */
  rootUrl: string;
  user: Person;
  serverVersion: string;
  access: WriteAccess;
  addedAt: string;
}

export interface Secrets {
  token: string;
  headers: Record<Endpoint, ExtraHeaders>;
}

export const urlOf = (server: Server, endpoint: Endpoint) =>
  endpoint === 'primary' ? server.primaryUrl : server.fallbackUrl;

export const isSameAccount = (one: Person, other: Person) =>
  one.id === other.id && one.login.toLowerCase() === other.login.toLowerCase();
