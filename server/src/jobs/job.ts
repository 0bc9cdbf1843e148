export interface Job {
  name: string;
  /** The job is enqueued once per interval across all worker processes. */
  intervalMs: number;
  /** When true, a run is skipped while another is in progress in any process. */
  isExclusive: boolean;
  /** `signal` aborts on shutdown; a long run checks it between batches. */
  runOnce(signal: AbortSignal): Promise<void>;
}
