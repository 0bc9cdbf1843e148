export const alerts = {
  permission: {
    title: 'Notifications are off',
    message: 'Your choices below are still saved.',
    openSettings: 'Open settings',
    turnOn: 'Turn on notifications',
  },
  prompt: {
    title: 'Never miss a goal',
    message: "We'll tell you when your players score, get injured or need a lineup change.",
    decline: 'Not now',
  },
  offlineMessage: "Changes are saved here and sent when you're back online.",
  categories: {
    scoring: { title: 'Scoring', subtitle: 'Goals, assists, clean sheets, auto-subs' },
    fullTime: { title: 'Full time', subtitle: 'Your gameweek result' },
    teamNews: { title: 'Team news', subtitle: 'Before kickoff' },
    injuries: { title: 'Injuries', subtitle: 'New flags on your squad' },
    waivers: { title: 'Waivers', subtitle: 'Deadline and results' },
    lineupCheck: { title: 'Lineup check', subtitle: '90 minutes before the deadline' },
    watchlist: { title: 'Watchlist', subtitle: 'Dropped or picked up' },
  },
  delivery: {
    title: 'Fine-tune',
    opponent: { title: "Opponent's players", subtitle: 'Their goals and assists too' },
  },
  quietHours: {
    title: 'Quiet hours',
    subtitle: 'Alerts wait silently in your recent list',
    startMinute: { title: 'From', earlier: 'Start earlier', later: 'Start later' },
    endMinute: { title: 'Until', earlier: 'End earlier', later: 'End later' },
  },
  teams: { title: 'Alerts by team', muted: 'Muted' },
  watchlist: {
    title: 'Watchlist',
    remove: 'Remove {{name}} from watchlist',
    removed: '{{name}} is off your watchlist.',
    undo: 'Undo',
    emptyTitle: 'Nobody watched yet',
    emptyMessage: "Star a player in Free Agents to hear when he's picked up or dropped.",
  },
  recent: {
    title: 'Recent alerts',
    seeAll: 'See all',
    silent: 'Quiet hours',
    emptyTitle: 'No alerts yet',
    emptyMessage: 'Goals, injuries and waiver news appear here.',
    emptyAction: 'Choose your alerts',
  },
  about:
    'Draftside is an unofficial companion that reads public league data. It is not affiliated with the Premier League or its fantasy games.',
} as const;
