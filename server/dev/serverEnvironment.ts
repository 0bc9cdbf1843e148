interface ServiceUrls {
  databaseUrl: string;
  feed: { draftUrl: string; classicUrl: string };
  smtpUrl: string;
}

/** Limits that a feed on loopback and a single developer never reach. */
export const RELAXED_RATE_LIMITS = {
  FEED_REQUESTS_PER_SECOND: '10000',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** The server's required variables, pointed at local services. */
export function createServerEnvironment({ databaseUrl, feed, smtpUrl }: ServiceUrls) {
  return {
    DATABASE_URL: databaseUrl,
    DRAFT_FEED_URL: feed.draftUrl,
    CLASSIC_FEED_URL: feed.classicUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Draftside <sign-in@draftside.test>',
    AUTH_SECRET: 'insecure-secret-for-development-and-tests',
  };
}
