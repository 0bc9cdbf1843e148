import type { PushPayload, PushSender, PushToken, SendOutcome } from '../src/push/pushSender.js';

interface RecordedPush {
  token: PushToken;
  payload: PushPayload;
  dedupeKey: string;
}

export interface FakePushSender extends PushSender {
  /** Every call of `send`, oldest first. */
  pushes: RecordedPush[];
  /** Sets the result of later calls. A pending promise holds them until it resolves. */
  setOutcome(outcome: SendOutcome | Promise<SendOutcome>): void;
}

export function createFakePushSender(): FakePushSender {
  const pushes: RecordedPush[] = [];
  let currentOutcome: SendOutcome | Promise<SendOutcome> = 'accepted';
  return {
    pushes,
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
    async send(token, payload, dedupeKey) {
      pushes.push({ token, payload, dedupeKey });
      return currentOutcome;
    },
  };
}
