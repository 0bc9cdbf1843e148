export const MAX_TEAM_COUNT = 5;
