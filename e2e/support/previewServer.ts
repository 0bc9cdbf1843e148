import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { noop } from 'es-toolkit';
import Metro from 'metro';
import { startHttpListener } from '../../server/dev/httpListener.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');

/** A development bundle, because React reports misuse only there. */
async function buildBundle(): Promise<string> {
  const config = await Metro.loadConfig({
    config: path.join(PREVIEW_DIRECTORY, 'metro.config.js'),
  });
  const silentConfig = { ...config, reporter: { update: noop } };
  const { code } = await Metro.runBuild(silentConfig, {
    entry: path.join(PREVIEW_DIRECTORY, 'main.tsx'),
    platform: 'web',
    dev: true,
    minify: false,
  });
  return code;
}

/** Serves one build of the preview at Metro's paths. Playwright calls the result after the run. */
export default async function startPreviewServer() {
  const bundle = Buffer.from(await buildBundle());

  async function readResource(pathname: string) {
    if (pathname === '/') {
      const body = await readFile(path.join(PREVIEW_DIRECTORY, 'index.html'));
      return { contentType: 'text/html', body };
    }
    if (pathname.endsWith('.bundle')) {
      return { contentType: 'text/javascript', body: bundle };
    }
    const body = await readFile(path.join(PROJECT_DIRECTORY, pathname.replace(/^\/assets/, '')));
    return { contentType: 'application/octet-stream', body };
  }

  const listener = await startHttpListener((request, response) => {
    readResource(new URL(request.url ?? '/', 'http://localhost').pathname).then(
      ({ contentType, body }) => response.writeHead(200, { 'content-type': contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  process.env.PREVIEW_URL = listener.url;
  return () => listener.stop();
}
