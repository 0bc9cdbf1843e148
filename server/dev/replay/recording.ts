import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { invariant } from 'es-toolkit';
import { parseFeedPath } from '../feed/feedResponse.js';

const SNAPSHOTS_DIRECTORY = 'snapshots';
const SNAPSHOTS_ARCHIVE = 'snapshots.tar.xz';

/** The responses that changed at `time`, which is -Infinity for a set without snapshots. */
export interface RecordingLayer {
  time: number;
  filesByApiPath: Map<string, string>;
}

function readLayer(directory: string, time = -Infinity): RecordingLayer {
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.json'))
    .map(file => {
      const apiPath = `/${file.replaceAll(path.sep, '/').replace(/\.json$/, '')}`;
      return [apiPath, path.join(directory, file)] as const;
    });
  return { time, filesByApiPath: new Map(entries) };
}

/** The first id of every recorded path that matches `template`. */
export function listRecordedIds(layers: RecordingLayer[], template: string): number[] {
  const ids = layers
    .flatMap(layer => [...layer.filesByApiPath.keys()].map(parseFeedPath))
    .filter(parsedPath => parsedPath.template === template)
    .flatMap(parsedPath => parsedPath.ids.slice(0, 1));
  return [...new Set(ids)];
}

function findSnapshotsDirectory(directory: string, temporaryDirectory: string) {
  const archive = path.join(directory, SNAPSHOTS_ARCHIVE);
  if (existsSync(archive)) {
    const outputDirectory = path.join(temporaryDirectory, path.basename(directory));
    mkdirSync(outputDirectory, { recursive: true });
    execFileSync('tar', ['-xf', archive, '-C', outputDirectory]);
    return path.join(outputDirectory, SNAPSHOTS_DIRECTORY);
  }
  const snapshotsDirectory = path.join(directory, SNAPSHOTS_DIRECTORY);
  return existsSync(snapshotsDirectory) ? snapshotsDirectory : undefined;
}

/** A time series lacks the schedule and earlier gameweeks; sibling sets of its leagues have them. */
function readSiblingLayers(directory: string, snapshots: RecordingLayer[]): RecordingLayer[] {
  const leagueIds = listRecordedIds(snapshots, '/league/:id/details');
  const firstGameweek = Math.min(...listRecordedIds(snapshots, '/event/:id/live'));
  const isInherited = (apiPath: string) =>
    apiPath === '/classic/fixtures' || Number(/\/event\/(\d+)/.exec(apiPath)?.[1]) < firstGameweek;

  const parentDirectory = path.dirname(directory);
  return readdirSync(parentDirectory)
    .map(name => path.join(parentDirectory, name))
    .filter(sibling => leagueIds.some(id => existsSync(path.join(sibling, 'league', String(id)))))
    .map(sibling => readLayer(sibling))
    .map(({ time, filesByApiPath }) => ({
      time,
      filesByApiPath: new Map([...filesByApiPath].filter(([apiPath]) => isInherited(apiPath))),
    }));
}

/** Returns the layers in the order in which they apply. An archive unpacks into `temporaryDirectory`. */
export function readRecording(directory: string, temporaryDirectory: string): RecordingLayer[] {
  invariant(existsSync(directory), `Recording directory ${directory} does not exist`);
  const snapshotsDirectory = findSnapshotsDirectory(directory, temporaryDirectory);
  if (!snapshotsDirectory) {
    return [readLayer(directory)];
  }
  const snapshots = readdirSync(snapshotsDirectory)
    .sort()
    .map(name => readLayer(path.join(snapshotsDirectory, name), Date.parse(name)));
  return [...readSiblingLayers(directory, snapshots), ...snapshots];
}
