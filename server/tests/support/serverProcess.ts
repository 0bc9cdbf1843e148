import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

const HOST = '127.0.0.1';

interface ServerProcessOptions {
  /** The compiled main.js. */
  entryPath: string;
  environment: Record<string, string>;
  nodeFlags?: string[];
  onLogLine?: (line: string) => void;
}

const startRecordSchema = z.object({
  msg: z.literal('Server started'),
  port: z.int(),
  metricsPort: z.int(),
});

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the compiled server on free ports. Resolves when it listens, and rejects if it exits first. */
export async function startServerProcess(options: ServerProcessOptions) {
  const { entryPath, environment, nodeFlags = [], onLogLine } = options;
  const child = spawn(process.execPath, [...nodeFlags, entryPath], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...environment, HOST, PORT: '0', METRICS_PORT: '0', LOG_LEVEL: 'info' },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  const exitCode = new Promise<number | null>(resolve => child.once('exit', resolve));

  const ports = await new Promise<z.output<typeof startRecordSchema>>((resolve, reject) => {
    child.once('exit', code => reject(new Error(`The server exited with code ${String(code)}`)));
    createInterface(child.stdout).on('line', line => {
      onLogLine?.(line);
      const [, record] = attempt(() => startRecordSchema.parse(JSON.parse(line)));
      if (record) {
        resolve(record);
      }
    });
  });
  const metricsUrl = `http://${HOST}:${ports.metricsPort}`;

  return {
    pid: child.pid,
    url: `http://${HOST}:${ports.port}`,
    metricsUrl,

    /** Resolves to the value of a metric without labels, or to NaN if it is absent. */
    readMetric: async (name: string): Promise<number> => {
      const response = await fetch(`${metricsUrl}/metrics`);
      return Number(new RegExp(`^${name} (.+)$`, 'm').exec(await response.text())?.[1]);
    },

    /** Resolves to the exit code, which is null if `signal` itself ended the process. */
    sendSignal: (signal: NodeJS.Signals): Promise<number | null> => {
      child.kill(signal);
      return exitCode;
    },
  };
}
