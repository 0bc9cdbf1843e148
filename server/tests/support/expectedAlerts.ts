/** Derives a matchup's alerts from the raw snapshots of a recording, as "kind playerId" labels. */

import { difference, range, uniqBy, windowed } from 'es-toolkit';
import { hasAllStarts, selectCountedPlayers, type RecordedPlayer } from './recordedGameweek.js';

function selectSquad(players: RecordedPlayer[], playerIds: number[]): RecordedPlayer[] {
  return playerIds.flatMap(playerId => players.filter(player => player.id === playerId));
}

function listSubstituteIds(squad: RecordedPlayer[]): number[] {
  return difference(selectCountedPlayers(squad), squad.slice(0, 11)).map(player => player.id);
}

function listIncidentLabels(previous: RecordedPlayer[], player: RecordedPlayer): string[] {
  return (['goal', 'assist'] as const).flatMap(kind => {
    const increase = player[kind] - (previous.find(({ id }) => id === player.id)?.[kind] ?? 0);
    return range(Math.abs(increase)).map(
      () => `${increase > 0 ? kind : 'correction'} ${player.id}`,
    );
  });
}

/** A new substitute is a correction if he displaces another one. */
function listAutoSubLabels(previousSquad: RecordedPlayer[], squad: RecordedPlayer[]): string[] {
  const previousIds = listSubstituteIds(previousSquad);
  const substituteIds = listSubstituteIds(squad);
  const kind = substituteIds.length > previousIds.length ? 'autoSub' : 'correction';
  return difference(substituteIds, previousIds).map(playerId => `${kind} ${playerId}`);
}

function listSnapshotLabels(
  previous: RecordedPlayer[],
  current: RecordedPlayer[],
  lineups: number[][],
): string[] {
  const counted = lineups.flatMap(lineup => selectCountedPlayers(selectSquad(current, lineup)));
  const hasJustFinished = ({ id, isDone }: RecordedPlayer) =>
    isDone && previous.some(player => player.id === id && !player.isDone);
  const cleanSheetEarners = counted.filter(
    player => player.cleanSheetPoints > 0 && hasJustFinished(player),
  );
  const leftOutStarters = selectSquad(current, lineups[0]?.slice(0, 11) ?? []).filter(
    player =>
      player.startCount + player.minutes === 0 &&
      !player.isDone &&
      hasAllStarts(current, player) &&
      !hasAllStarts(previous, player),
  );
  return [
    ...counted.flatMap(player => listIncidentLabels(previous, player)),
    ...uniqBy(cleanSheetEarners, player => player.clubId).map(
      player => `cleanSheet ${player.clubId}`,
    ),
    ...uniqBy(leftOutStarters, player => player.fixtureId).map(player => `teamNews ${player.id}`),
    ...lineups.flatMap(lineup =>
      listAutoSubLabels(selectSquad(previous, lineup), selectSquad(current, lineup)),
    ),
  ];
}

/** `lineups` holds the followed team's player ids, then its opponent's. A clean sheet's label has the club id. */
export function listExpectedLabels(snapshots: RecordedPlayer[][], lineups: number[][]): string[] {
  return windowed(snapshots, 2).flatMap(([previous = [], current = []]) =>
    listSnapshotLabels(previous, current, lineups),
  );
}
