export const compare = {
  title: 'Compare',
  swap: 'Swap',
  swapLabel: 'Swap {{name}}',
  chart: {
    title: 'Points per gameweek',
    label: 'Points per gameweek from gameweek {{gameweek}}',
    seriesLabel: '{{name}}: {{points}}',
    empty: 'The chart starts after their first match.',
  },
  metrics: {
    form: 'Form',
    minutes: 'Minutes',
    points: 'Points',
    cleanSheet: 'Clean-sheet odds',
    projected: 'Projected, next 3',
  },
  incomplete: {
    title: 'Choose two players',
    message: 'Hold a free agent, then tap another.',
    action: 'Browse free agents',
  },
  picker: {
    title: 'Compare with {{name}}',
    searchLabel: 'Search all positions',
    choose: 'Choose {{name}}',
    squad: 'Your squad',
    freeAgents: 'Free agents',
    noMatchesTitle: 'No players match',
    noMatchesMessage: 'You can choose a free agent or one of your own squad.',
    clearSearch: 'Clear search',
    unavailable: "Couldn't load these players",
  },
} as const;
