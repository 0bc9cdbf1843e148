export const freeAgents = {
  allPositions: 'All',
  positionFilter: 'Position',
  sortOrder: 'Sort by',
  openSearch: 'Search players',
  closeSearch: 'Close search',
  searchLabel: 'Player name',
  minutes: '{{minutes}}\u00A0min',
  form: 'Form\u00A0{{form}}',
  cleanSheet: 'Clean\u00A0sheet\u00A0{{percent}}%',
  captions: { form: 'Form', minutes: 'Mins', points: 'Points', projected: 'Next 3' },
  locked: 'Locked',
  lockedUntil: 'Until the next waivers',
  selection: {
    start: 'Compare players',
    cancel: 'Cancel comparison',
    add: 'Add to Compare',
    remove: 'Remove from Compare',
    emptyTitle: 'Compare two players',
    emptyHint: 'Tap the first one',
    title: 'Compare {{name}} with…',
    hint: 'Tap another player',
  },
  noMatches: {
    title: 'No free agents match',
    message: 'Check the spelling and the position. He may already be in a squad.',
    action: 'Show all players',
  },
  noPlayers: {
    title: 'No free agents yet',
    message: "Players appear here once the game lists the season's squads.",
    action: 'Check again',
  },
  estimates: {
    title: 'How these estimates are made',
    introduction: "They are Draftside's own, worked out from the game's public data.",
    cleanSheet: {
      title: 'Clean-sheet odds',
      message:
        "The chance that his club concedes nothing in its next match, from both clubs' goals and expected goals, and who is at home.",
    },
    projected: {
      title: 'Projected points',
      message:
        'What he should score over the next three gameweeks, from his likely minutes, his record per 90 and his opponents.',
    },
    featured: {
      title: 'Featured picks',
      message: 'The fit, unlocked free agents with the best projection in each position.',
    },
    difficulty: {
      title: 'Fixture difficulty',
      message:
        "The game's own rating, from 1 (easiest) to 5 (hardest). ×2 marks a double gameweek.",
    },
    dismiss: 'Got it',
  },
} as const;
