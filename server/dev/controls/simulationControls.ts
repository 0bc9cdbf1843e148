import { Router } from 'express';
import { z } from 'zod';
import { STATUS_CODES } from '../simulator/football/availability.js';
import { DEMO_ENTRY_ID } from '../simulator/leagues/leagueCatalog.js';
import { PHASES } from '../simulator/phases.js';
import type { SimulatedFeed } from '../simulator/simulatedFeed.js';
import { defineAction, type StepThroughTimes } from './controlAction.js';

const goalSchema = z.object({
  entryId: z.int().default(DEMO_ENTRY_ID),
  scorerId: z.int().optional(),
  assisterId: z.int().optional(),
});

const availabilitySchema = z.object({
  playerId: z.int(),
  status: z.enum(STATUS_CODES),
  chance: z.int().optional(),
  news: z.string().optional(),
});

const moveSchema = z.object({
  entryId: z.int(),
  inPlayerId: z.int().optional(),
  outPlayerId: z.int().optional(),
});

export function createSimulationActions(feed: SimulatedFeed, stepThroughTimes: StepThroughTimes) {
  return {
    '/jump': defineAction(z.object({ phase: z.enum(PHASES) }), ({ phase }) =>
      stepThroughTimes(feed.listTimesUntil(phase)),
    ),
    '/goal': defineAction(goalSchema, ({ entryId, scorerId, assisterId }) =>
      scorerId ? feed.scoreGoal({ scorerId, assisterId }) : feed.scoreGoalForEntry(entryId),
    ),
    '/withdraw-goal': defineAction(z.object({ scorerId: z.int() }), ({ scorerId }) =>
      feed.withdrawGoal(scorerId),
    ),
    '/keep-player-out': defineAction(z.object({ playerId: z.int() }), ({ playerId }) =>
      feed.keepPlayerOut(playerId),
    ),
    '/cancel-upcoming-events': feed.cancelUpcomingEvents,
    '/availability': defineAction(availabilitySchema, ({ playerId, ...availability }) =>
      feed.setAvailability(playerId, availability),
    ),
    '/sign-free-agent': defineAction(moveSchema, feed.signFreeAgent),
    '/next-season': feed.startNextSeason,
  };
}

export function createSimulationQueryRouter(feed: SimulatedFeed): Router {
  return Router().get('/entries/:entryId', (request, response) => {
    const entryId = Number(request.params.entryId);
    response.json({
      lineup: feed.getLineup(entryId),
      squad: feed.getSquad(entryId),
      officialResult: feed.getOfficialResult(entryId),
    });
  });
}
