export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInSubtitle: 'Optional. Keeps your teams, watchlist and alerts the same on every phone.',
  signedInSubtitle: 'Teams, watchlist and alerts are synced',
  signOut: 'Sign out',
  signedIn: 'Signed in as {{email}}.',
  signedOut: 'Signed out. Your teams stay on this phone.',
  withoutTeams: {
    title: "You're signed in",
    message: 'Connect a team and it appears on every phone you sign in on.',
    connect: 'Connect a team',
  },
  email: {
    title: 'Sync your teams',
    message:
      "We'll email you a six-digit code. There's no password, and this isn't your draft login.",
    label: 'Email address',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address, like you@example.com',
    submit: 'Email me a code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    invalid: 'Code not valid',
    submit: 'Confirm code',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{seconds}} s',
    changeEmail: 'Use another email address',
  },
  errors: {
    rateLimited: {
      title: 'Too many attempts',
      message: 'Use the latest code we sent, or try again later.',
    },
    mailUnavailable: {
      title: "We couldn't send the email",
      message: 'Try again in a few minutes.',
    },
    sessionExpired: { title: "You've been signed out", message: 'Sign in again first.' },
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This erases your email address and stops syncing for good. Each phone keeps its own teams, watchlist and alerts.',
    confirm: 'Delete for good',
    cancel: 'Keep account',
    done: 'Account deleted. Your teams stay on this phone.',
  },
  teamChoice: {
    title: 'Choose your teams',
    message:
      'Your account and this phone have {{teamCount}} teams between them. Keep up to {{maxCount}}.',
    usage: '{{teamCount}} of {{maxCount}} chosen',
    overLimit_one: 'Untick {{count}} team to continue',
    overLimit_other: 'Untick {{count}} teams to continue',
    submit: 'Keep these teams',
    reminderTitle: 'Some teams are waiting',
    reminderMessage: 'Signing in took you past {{maxCount}} teams.',
  },
  notices: {
    sessionEnded: "You've been signed out. Your teams and settings are still here.",
    teamLimitReached: "{{name}} wasn't added: you already have {{maxCount}} teams.",
    watchlistLimitReached: "{{name}} wasn't added: your watchlist is full.",
    additionRejected: "{{name}} couldn't be added.",
    changeRejected: "Your last change couldn't be saved.",
  },
} as const;
