import type { Clock } from '../../domain/clock.js';
import type { HealthService } from '../../services/healthService.js';
import { getLivenessContract, getReadinessContract } from '../contracts/health.js';
import { createRoute, type Route } from '../route.js';

export function createHealthRoutes(healthService: HealthService, clock: Clock): Route[] {
  return [
    createRoute(getLivenessContract, () => ({ updatedAt: clock.now().toISOString() })),
    createRoute(getReadinessContract, async () => ({
      updatedAt: await healthService.checkReadiness(),
    })),
  ];
}
