import type {RankingScope} from '../../wire/rankings';

const TEAMS: Partial<Record<RankingScope, 'group' | 'area'>> = {
  'individual-group': 'group',
  'individual-area': 'area',
};

/** What `scopeId` names, for the scopes that take one. */
export const teamOfScope = (scope: RankingScope) => TEAMS[scope];
