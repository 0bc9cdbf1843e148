import type { AlertContent } from '../../src/domain/alerts/alert.js';
import type { AddressedAlert } from '../../src/domain/alerts/delivery.js';
import { recordAlerts } from '../../src/services/delivery/alertLog.js';
import type { TestServer } from './testServer.js';

export function buildAddressedAlert(
  { deviceId }: { deviceId: string },
  content: Partial<AlertContent> = {},
): AddressedAlert {
  return {
    deviceId,
    isSilent: false,
    content: {
      kind: 'goal',
      dedupeKey: '2026:goal:201:7:1',
      title: 'Goal! Okafor',
      body: 'You lead 41–38.',
      playerIds: [7],
      isAboutOpponent: false,
      link: 'draftside://team/101/matchup',
      expiresAt: '2099-01-01T00:00:00.000Z',
      ...content,
    },
  };
}

export function storeAlerts(server: TestServer, alerts: AddressedAlert[]): Promise<number> {
  return recordAlerts(server.infrastructure.database, alerts, server.clock.now());
}
