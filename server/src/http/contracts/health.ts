import type { RouteContract } from '../contract.js';
import { acknowledgementSchema } from './common.js';

export const getLivenessContract = {
  operationId: 'getLiveness',
  summary: 'Succeeds while the process serves requests',
  method: 'get',
  path: '/health/live',
  credential: 'none',
  response: acknowledgementSchema,
} satisfies RouteContract;

export const getReadinessContract = {
  operationId: 'getReadiness',
  summary: 'Succeeds when PostgreSQL answers and a season has been stored',
  method: 'get',
  path: '/health/ready',
  credential: 'none',
  response: acknowledgementSchema,
} satisfies RouteContract;
