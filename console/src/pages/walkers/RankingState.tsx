import {Chip} from '@mui/material';
import type {StaffWalker} from '@village-walk/core';
import {texts} from '../../locales';

export function RankingState({walker}: {walker: StaffWalker}) {
  const t = texts().walkers;
  if (walker.excludedFromRankings) {
    return <Chip size="small" color="error" label={t.excluded} />;
  }
  return walker.showInRanking ? t.shown : t.hidden;
}
