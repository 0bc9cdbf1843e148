/** Response bodies in the feed's own format, with only the fields that a test needs. */

type Fields = Record<string, unknown>;

export function buildFeedFixture(overrides: Fields = {}) {
  return {
    id: 1,
    event: 1,
    team_h: 1,
    team_a: 2,
    kickoff_time: '2026-08-22T14:00:00Z',
    started: true,
    finished: false,
    finished_provisional: false,
    minutes: 0,
    team_h_score: 0,
    team_a_score: 0,
    stats: [],
    ...overrides,
  };
}

export function buildExplainItem(fixtureId: number, minutes: number, ...otherLines: Fields[]) {
  const minutesLine = { stat: 'minutes', value: minutes, points: Math.sign(minutes) };
  return [[minutesLine, ...otherLines], fixtureId];
}

export function buildFeedElement(overrides: Fields = {}) {
  return {
    id: 1,
    code: 1001,
    web_name: 'Okafor',
    team: 1,
    element_type: 3,
    status: 'a',
    ...overrides,
  };
}

export function buildBootstrapBody(overrides: Fields = {}) {
  return {
    elements: [buildFeedElement()],
    teams: [{ id: 1, code: 3, name: 'Northfield', short_name: 'NOR' }],
    events: {
      data: [
        { id: 1, deadline_time: '2026-08-21T17:30:00Z', waivers_time: '2026-08-20T17:30:00Z' },
        { id: 38, deadline_time: '2027-05-30T13:30:00Z', waivers_time: '2027-05-29T13:30:00Z' },
      ],
    },
    settings: { scoring: {} },
    ...overrides,
  };
}

export function buildFeedLeagueEntry(id: number, entryId: number | null, overrides: Fields = {}) {
  return {
    id,
    entry_id: entryId,
    entry_name: entryId && `Team ${entryId}`,
    player_first_name: 'Sam',
    player_last_name: 'Keller',
    ...overrides,
  };
}

export function buildLeagueDetailsBody({ scoring = 'h', ...overrides }: Fields = {}) {
  return {
    league: { id: 7, name: 'Test League', scoring, start_event: 1, stop_event: 38 },
    league_entries: [buildFeedLeagueEntry(11, 10), buildFeedLeagueEntry(10, 20)],
    ...overrides,
  };
}
