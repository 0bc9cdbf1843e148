import cors from 'cors';
import { invariant, Mutex } from 'es-toolkit';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';
import type { DevFeed } from '../devFeed.js';
import { ALL_PATHS, type FeedServer } from '../feed/feedServer.js';
import type { SimulatedClock } from '../simulatedClock.js';
import type { SmtpInbox } from '../smtpInbox.js';
import { defineAction, type ControlAction } from './controlAction.js';
import { createSimulationActions, createSimulationQueryRouter } from './simulationControls.js';

interface ControlsDependencies {
  feed: DevFeed;
  clock: SimulatedClock;
  inbox: SmtpInbox;
  /** The server's longest pause after feed failures. */
  maxBackoffMs: number;
  /** Resolves when the server has stored the feed's current state and sent its alerts. */
  runJobs: () => Promise<void>;
}

const clockChangeSchema = z.object({
  rate: z.number().min(0).optional(),
  advanceByMs: z.number().min(0).default(0),
});

function describeState({ feed, clock }: ControlsDependencies) {
  return {
    now: clock.now().toISOString(),
    clockRate: clock.getRate(),
    feedKind: feed.kind,
    gameweek: feed.kind === 'simulated' ? feed.getGameweek().id : null,
    phase: feed.kind === 'simulated' ? feed.getPhase() : null,
    isFeedDown: feed.kind !== 'live' && feed.hasFaults(),
    teamNames: feed.suggestedTeams.map(team => team.teamName),
  };
}

function createLocalFeedActions(feed: FeedServer, { clock, maxBackoffMs }: ControlsDependencies) {
  function setFeedOutage({ isDown }: { isDown: boolean }) {
    if (isDown) {
      feed.addFault(ALL_PATHS, { kind: 'status', status: 503 });
    } else {
      feed.clearFaults();
      clock.advanceBy(maxBackoffMs);
    }
  }

  return {
    '/feed': defineAction(z.object({ isDown: z.boolean() }), setFeedOutage),
    '/clock': defineAction(clockChangeSchema, ({ rate = clock.getRate(), advanceByMs }) => {
      clock.setRate(rate);
      clock.advanceBy(advanceByMs);
    }),
  };
}

function createActions(dependencies: ControlsDependencies): Record<string, ControlAction> {
  const { feed, clock, runJobs } = dependencies;

  async function stepThroughTimes(times: number[]) {
    for (const time of times) {
      clock.setTime(time);
      await runJobs();
    }
  }

  switch (feed.kind) {
    case 'simulated':
      return {
        ...createLocalFeedActions(feed, dependencies),
        ...createSimulationActions(feed, stepThroughTimes),
      };
    case 'recording':
      return {
        ...createLocalFeedActions(feed, dependencies),
        '/step': () => {
          const [time] = feed.listUpcomingSnapshotTimes();
          invariant(time, 'The recording has no further snapshot');
          clock.setTime(time);
        },
      };
    case 'live':
      return {};
  }
}

const handleError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  response.status(400).json({ message });
};

/** Actions run one at a time. Each responds with the new state once the server has caught up. */
export function createControlsApp(dependencies: ControlsDependencies): Express {
  const { feed, inbox, runJobs } = dependencies;
  const actionMutex = new Mutex();
  const app = express().use(cors(), express.json());

  app.get('/state', (_request, response) => response.json(describeState(dependencies)));
  app.get('/inbox', (_request, response) => response.json({ messages: inbox.messages }));
  if (feed.kind === 'simulated') {
    app.use(createSimulationQueryRouter(feed));
  }
  for (const [path, runAction] of Object.entries(createActions(dependencies))) {
    app.post(path, async (request, response) => {
      await actionMutex.acquire();
      try {
        const result = await runAction(request.body);
        await runJobs();
        response.json({ ...describeState(dependencies), result });
      } finally {
        actionMutex.release();
      }
    });
  }
  app.use((request, response) => {
    response.status(404).json({ message: `The ${feed.kind} feed has no ${request.path} control` });
  });
  return app.use(handleError);
}
