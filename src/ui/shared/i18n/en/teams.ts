export const teams = {
  title: 'Your teams',
  usage: '{{teamCount}} of {{maxCount}}',
  add: 'Add a team',
  limitReached: 'Remove a team to make room for another.',
  active: 'Current team',
  expired: 'Last season · Tap to reconnect',
  removeLabel: 'Remove {{teamName}}',
  removal: {
    title: 'Remove {{teamName}}?',
    message: 'Its scores and alerts stop here. Nothing changes in the game itself.',
    watchlistMessage_one: 'The player you watch in {{leagueName}} goes with it.',
    watchlistMessage_other: 'The {{count}} players you watch in {{leagueName}} go with it.',
    confirm: 'Remove team',
    cancel: 'Keep team',
  },
} as const;
