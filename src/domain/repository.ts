import type { ItemKind } from './item';

export const MERGE_STYLES = ['merge', 'rebase', 'rebase-merge', 'squash', 'fast-forward-only'] as const;
export type MergeStyle = (typeof MERGE_STYLES)[number];

export interface Repository {
  id: number;
  /** `owner/name` */
  fullName: string;
  description: string;
  website: string;
  private: boolean;
  archived: boolean;
  empty: boolean;
  stars: number;
  defaultBranch: string;
  updatedAt: string;
  isAdmin: boolean;
  canPush: boolean;
  /** What a team lets the user triage without pushing. Only a repository read by itself says. */
  teamTriages?: ItemKind[];
  hasIssues: boolean;
  hasPulls: boolean;
  hasWiki: boolean;
  hasReleases: boolean;
  hasProjects: boolean;
  externalTrackerUrl: string | null;
  externalWikiUrl: string | null;
  /** The styles that the repository allows, its default first. */
  mergeStyles: MergeStyle[];
  deletesBranchAfterMerge: boolean;
}

export interface NewRepository {
  name: string;
  description: string;
  private: boolean;
  withReadme: boolean;
}

export const NEW_REPOSITORY_DRAFT_KEY = 'new-repository';
export const MAX_NAME_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 2048;
const MAX_WEBSITE_LENGTH = 1024;

export function repositoryNameProblem(typed: string) {
  const name = typed.trim();
  if (name === '') return 'nameMissing';
  if (!/^[\w.-]+$/.test(name)) return 'nameCharacters';
  if (name.length > MAX_NAME_LENGTH) return 'nameTooLong';
  if (name.includes('..')) return 'nameDots';
  return /^[.-]$|\.(git|wiki|rss|atom)$/i.test(name) ? 'nameReserved' : undefined;
}

export const descriptionProblem = (typed: string) =>
  [...typed.trim()].length > MAX_DESCRIPTION_LENGTH ? 'descriptionTooLong' : undefined;

/** A website as it is stored, with `https://` supplied. Undefined if it is no web address. */
export function websiteFrom(typed: string): string | undefined {
  const text = typed.trim();
  if (text === '') return '';
  const address = /^[a-z][a-z\d+.-]*:(?!\d)/i.test(text) ? text : `https://${text}`;
  const isWeb = /^https?:\/\/[^\s/?#]+\S*$/i.test(address) && address.length <= MAX_WEBSITE_LENGTH;
  return isWeb ? address : undefined;
}

export type RepositorySettings = Pick<
  Repository,
  'description' | 'website' | 'private' | 'defaultBranch' | 'hasIssues' | 'hasWiki' | 'hasPulls'
>;

/** Only what differs, because sending an unchanged switch replaces an external tracker or wiki. */
export function changedSettings(current: RepositorySettings, wanted: Partial<RepositorySettings>) {
  const changes = Object.entries(wanted).filter(
    ([name, value]) => value !== undefined && value !== current[name as keyof RepositorySettings],
  );
  return Object.fromEntries(changes) as Partial<RepositorySettings>;
}

/** Why this user cannot add to a repository, whatever the token allows. */
export function pushObstacle({ archived, canPush }: Repository) {
  if (archived) return 'archived';
  return canPush ? undefined : 'noPushRight';
}

export const SECTIONS = [
  'readme',
  'files',
  'commits',
  'releases',
  'issues',
  'pulls',
  'wiki',
  'projects',
] as const;
export type Section = (typeof SECTIONS)[number];

export type SectionAbsence =
  | { why: 'empty' }
  | { why: 'off'; section: Exclude<Section, 'readme' | 'files' | 'commits'> }
  | { why: 'external'; section: 'issues' | 'wiki'; url: string };

/** Why a section has nothing to ask the forge for. It would answer each of these with an error. */
export function absenceOf(repository: Repository, section: Section): SectionAbsence | undefined {
  const whenEmpty = repository.empty ? ({ why: 'empty' } as const) : undefined;
  if (section === 'readme' || section === 'files' || section === 'commits') return whenEmpty;
  if (section === 'issues' || section === 'wiki') {
    const url = section === 'issues' ? repository.externalTrackerUrl : repository.externalWikiUrl;
    if (url) return { why: 'external', section, url };
  }
  const { hasReleases, hasIssues, hasPulls, hasWiki, hasProjects } = repository;
  const on = {
    releases: hasReleases,
    issues: hasIssues,
    pulls: hasPulls,
    wiki: hasWiki,
    projects: hasProjects,
  };
  if (!on[section]) return { why: 'off', section };
  return section === 'pulls' || section === 'releases' ? whenEmpty : undefined;
}

export const matchesSearch = ({ fullName, description }: Repository, text: string) =>
  `${fullName}\n${description}`.toLowerCase().includes(text.toLowerCase());
