import { t } from 'i18next';
import { initializeI18n } from './initializeI18n';

beforeAll(initializeI18n);

it.each(["<b>Tom & Jerry's</b>", '$t(appName)', '$& FC'])(
  'interpolates the team name %s unchanged',
  teamName => {
    expect(t('matchup:card.score', { teamName, score: 47 })).toBe(`${teamName} 47`);
  },
);
