import type { Matchup } from '@data/api/types';
import { renderApp } from './renderApp';

export function renderMatchup(...matchups: Matchup[]) {
  return renderApp({ apiState: { matchups } });
}
