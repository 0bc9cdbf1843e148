import { range, sumBy } from 'es-toolkit';
import { POSITIONS } from '../../../src/domain/season.js';
import { sortByScoreDescending } from '../collections.js';
import type { Random } from '../random.js';
import { getTimeOfMinute, MATCH_MINUTES, type Fixture } from './calendar.js';
import type { Club } from './clubs.js';
import type { Player } from './players.js';

const HOME_GOALS_PER_MATCH = 1.55;
const AWAY_GOALS_PER_MATCH = 1.25;
const SAVES_PER_EXPECTED_GOAL = 2.1;
const REST_PROBABILITY = 0.05;
const ASSIST_PROBABILITY = 0.88;
const OWN_GOAL_PROBABILITY = 0.03;
const YELLOW_CARD_PROBABILITY = 0.12;
const RED_CARD_PROBABILITY = 0.05;
const FORMATIONS = [
  { GK: 1, DEF: 4, MID: 5, FWD: 1 },
  { GK: 1, DEF: 4, MID: 5, FWD: 1 },
  { GK: 1, DEF: 4, MID: 4, FWD: 2 },
  { GK: 1, DEF: 5, MID: 4, FWD: 1 },
];

/** The player is on the pitch after `fromMinute`, up to and including `toMinute`. */
interface Spell {
  player: Player;
  fromMinute: number;
  toMinute: number;
  isSentOff?: boolean;
}

export interface Appearance extends Spell {
  /** Totals for a full match; they accrue in proportion to the minutes played. */
  rates: {
    expectedGoals: number;
    expectedAssists: number;
    expectedGoalsConceded: number;
    defensiveActions: number;
    saves: number;
  };
}

export interface MatchEvent {
  kind: 'goal' | 'ownGoal' | 'yellowCard' | 'redCard';
  player: Player;
  assister?: Player;
  minute: number;
  reportedAt: number;
  withdrawnAt?: number;
}

/** Everything that happens in one match; the clock decides how much of it is visible. */
export interface MatchScript {
  fixture: Fixture;
  appearances: Appearance[];
  events: MatchEvent[];
}

interface Side {
  spells: Spell[];
  expectedGoals: number;
}

type UntimedEvent = Omit<MatchEvent, 'reportedAt'>;

export function isOnPitch({ fromMinute, toMinute }: Spell, minute: number): boolean {
  return fromMinute < minute && minute <= toMinute;
}

function isOutfieldPlayer(player: Player): boolean {
  return player.position !== 'GK';
}

function getReplacementWeight(player: Player): number {
  return isOutfieldPlayer(player) ? 1.15 - player.selectionWeight : 0;
}

function generateSpells(random: Random, fitPlayers: Player[]): Spell[] {
  const formation = random.pickItem(FORMATIONS);
  const rankedPlayers = sortByScoreDescending(
    fitPlayers.filter(
      player => !(isOutfieldPlayer(player) && random.drawBoolean(REST_PROBABILITY)),
    ),
    player => player.selectionWeight + random.drawFloat(0, 0.6),
  );
  const starters = POSITIONS.flatMap(position =>
    rankedPlayers.filter(player => player.position === position).slice(0, formation[position]),
  );
  const substitutes = rankedPlayers
    .filter(player => isOutfieldPlayer(player) && !starters.includes(player))
    .slice(0, random.drawInteger(3, 5));
  const startersInReplacementOrder = random.shuffleItems(starters, getReplacementWeight);
  const sentOffPlayer = random.drawBoolean(RED_CARD_PROBABILITY)
    ? startersInReplacementOrder[substitutes.length]
    : undefined;

  return startersInReplacementOrder.flatMap((player, index): Spell[] => {
    const substitute = substitutes[index];
    const exitMinute = random.drawInteger(55, 88);
    if (substitute) {
      return [
        { player, fromMinute: 0, toMinute: exitMinute },
        { player: substitute, fromMinute: exitMinute, toMinute: MATCH_MINUTES },
      ];
    }
    const isSentOff = player === sentOffPlayer;
    return [{ player, fromMinute: 0, toMinute: isSentOff ? exitMinute : MATCH_MINUTES, isSentOff }];
  });
}

function generateAppearances(random: Random, side: Side, opponent: Side): Appearance[] {
  const starters = side.spells.filter(spell => spell.fromMinute === 0);
  const totalGoalWeight = sumBy(starters, ({ player }) => player.goalWeight);
  const totalAssistWeight = sumBy(starters, ({ player }) => player.assistWeight);
  const drawShare = (share: number) => side.expectedGoals * share * random.drawFloat(0.3, 1.7);

  return side.spells.map(spell => ({
    ...spell,
    rates: {
      expectedGoals: drawShare(spell.player.goalWeight / totalGoalWeight),
      expectedAssists:
        drawShare(spell.player.assistWeight / totalAssistWeight) * ASSIST_PROBABILITY,
      expectedGoalsConceded: opponent.expectedGoals,
      defensiveActions: random.drawPoisson(spell.player.defensiveActionsPerMatch),
      saves: isOutfieldPlayer(spell.player)
        ? 0
        : random.drawPoisson(opponent.expectedGoals * SAVES_PER_EXPECTED_GOAL),
    },
  }));
}

function listPlayersOnPitch({ spells }: Side, minute: number): Player[] {
  return spells.filter(spell => isOnPitch(spell, minute)).map(spell => spell.player);
}

function generateGoal(random: Random, side: Side, opponent: Side): UntimedEvent {
  const minute = random.drawInteger(1, MATCH_MINUTES);
  if (random.drawBoolean(OWN_GOAL_PROBABILITY)) {
    return {
      kind: 'ownGoal',
      minute,
      player: random.pickItem(listPlayersOnPitch(opponent, minute)),
    };
  }
  const players = listPlayersOnPitch(side, minute);
  const scorer = random.pickWeightedItem(players, player => player.goalWeight);
  const teammates = players.filter(player => player !== scorer);
  const assister = random.drawBoolean(ASSIST_PROBABILITY)
    ? random.pickWeightedItem(teammates, player => player.assistWeight)
    : undefined;
  return { kind: 'goal', minute, player: scorer, assister };
}

function generateCards(random: Random, spell: Spell): UntimedEvent[] {
  const { player, fromMinute, toMinute } = spell;
  if (spell.isSentOff) {
    return [{ kind: 'redCard', player, minute: toMinute }];
  }
  return random.drawBoolean(YELLOW_CARD_PROBABILITY)
    ? [{ kind: 'yellowCard', player, minute: random.drawInteger(fromMinute + 1, toMinute) }]
    : [];
}

function generateEvents(random: Random, side: Side, opponent: Side): UntimedEvent[] {
  const goalCount = random.drawPoisson(side.expectedGoals);
  return [
    ...range(goalCount).map(() => generateGoal(random, side, opponent)),
    ...side.spells.flatMap(spell => generateCards(random, spell)),
  ];
}

export function generateMatchScript(
  random: Random,
  fixture: Fixture,
  fitPlayers: Player[],
): MatchScript {
  function generateSide(club: Club, opponent: Club, averageGoals: number): Side {
    const clubPlayers = fitPlayers.filter(player => player.club === club);
    const strengthRatio = club.strength / opponent.strength;
    return {
      spells: generateSpells(random, clubPlayers),
      expectedGoals: averageGoals * strengthRatio * random.drawFloat(0.7, 1.3),
    };
  }

  const home = generateSide(fixture.homeClub, fixture.awayClub, HOME_GOALS_PER_MATCH);
  const away = generateSide(fixture.awayClub, fixture.homeClub, AWAY_GOALS_PER_MATCH);
  const events = [...generateEvents(random, home, away), ...generateEvents(random, away, home)];
  return {
    fixture,
    appearances: [
      ...generateAppearances(random, home, away),
      ...generateAppearances(random, away, home),
    ],
    events: events
      .map(event => ({ ...event, reportedAt: getTimeOfMinute(fixture, event.minute) }))
      .sort((first, second) => first.minute - second.minute),
  };
}
