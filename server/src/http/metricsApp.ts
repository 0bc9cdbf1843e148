import express, { type Express } from 'express';
import type { Registry } from 'prom-client';

/** Served on METRICS_PORT only, so that the public port never exposes it. */
export function createMetricsApp(metrics: Registry): Express {
  return express().get('/metrics', async (_request, response) => {
    response.type(metrics.contentType).send(await metrics.metrics());
  });
}
