import type { z } from 'zod';

/** Validates a request body and applies it. The result is added to the response. */
export type ControlAction = (body: unknown) => unknown;

/** Runs the server's jobs at each of `times` in turn. */
export type StepThroughTimes = (times: number[]) => Promise<void>;

export function defineAction<Body>(
  schema: z.ZodType<Body>,
  applyBody: (body: Body) => unknown,
): ControlAction {
  return body => applyBody(schema.parse(body ?? {}));
}
