export const connect = {
  headline: 'Your draft league,',
  headlineAccent: 'live.',
  introduction: 'Find your team by name. We never ask for your draft login.',
  addTitle: 'Add a team',
  reconnectTitle: 'Reconnect your team',
  reconnectIntroduction: "Find this season's team. It takes the place of {{teamName}}.",
  fieldLabel: 'Team name',
  hints: {
    tooShort: 'Type at least {{minLength}} characters',
    tooLong: "That's too long for a team name or a link",
  },
  offlineMessage: 'Reconnect to search for your team.',
  noResult: 'No team found, check spelling',
  indexHint: "Some leagues aren't searchable by name yet. A team or league link always works.",
  connected: 'Connected',
  limit: {
    message: 'You have {{maxCount}} teams already. Remove one first.',
    action: 'Manage teams',
  },
  linkHelp: {
    question: "Can't see your team?",
    action: 'Paste your team link',
    title: 'Find your team link',
    open: "Open your team's Points page on the Draft website.",
    copy: "Copy the page's address.",
    paste: 'Paste it above. League links and ids work too.',
  },
  benefits: {
    scores: {
      title: 'Live scores with auto-subs',
      message: 'See who comes in before the game does',
    },
    alerts: { title: 'Alerts that matter', message: 'Goals, injuries and your lineup check' },
    waivers: { title: 'Every waiver claim', message: 'Who won, who lost and who it helped' },
  },
  signIn: { question: 'Use Draftside on another phone?', action: 'Sign in' },
  account: { signedIn: 'Signed in as {{email}}', action: 'Manage account' },
} as const;
