import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';

/** One area of the server, wired from its services. `api` processes mount routes; `worker` processes run jobs. */
export interface ServerModule {
  routes?: Route[];
  jobs?: Job[];
  stop?(): void | Promise<void>;
}
