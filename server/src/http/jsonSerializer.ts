/**
 * Player rows make up most of a response and are the same in every league. Each is encoded once,
 * and a response copies the bytes.
 */

import { sumBy } from 'es-toolkit';

/** A Buffer is a shared row, and a string is the response's own text. */
export type JsonChunk = Buffer | string;

/** Each encoding starts with a comma, so that a list of rows needs no chunk between them. */
const encodingByRow = new WeakMap<object, Buffer>();

/** Marks `row` as a list item that many responses hold. It must not change afterwards. */
export function shareRow<Row extends object>(row: Row): Row {
  encodingByRow.set(row, encodeRow(row));
  return row;
}

function encodeRow(row: object): Buffer {
  return Buffer.from(`,${JSON.stringify(row)}`);
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Searches nested objects, but of a list only checks whether the first item is shared. */
function hasSharedRows(value: unknown): boolean {
  return Array.isArray(value)
    ? encodingByRow.has(value[0] as object)
    : isObject(value) && Object.values(value).some(hasSharedRows);
}

function appendRows(chunks: JsonChunk[], rows: object[]) {
  chunks.push('[');
  rows.forEach((row, index) => {
    const encoding = encodingByRow.get(row) ?? encodeRow(row);
    chunks.push(index === 0 ? encoding.subarray(','.length) : encoding);
  });
  chunks.push(']');
}

/** The fields without shared rows come first, so that one call of JSON.stringify covers them. */
function appendFields(chunks: JsonChunk[], fields: Record<string, unknown>) {
  const sharedNames = Object.keys(fields).filter(name => hasSharedRows(fields[name]));
  const ownFields = { ...fields };
  for (const name of sharedNames) {
    ownFields[name] = undefined;
  }
  const ownText = JSON.stringify(ownFields).slice(0, -'}'.length);
  chunks.push(ownText);
  sharedNames.forEach((name, index) => {
    const separator = index === 0 && ownText === '{' ? '' : ',';
    chunks.push(`${separator}${JSON.stringify(name)}:`);
    appendValue(chunks, fields[name]);
  });
  chunks.push('}');
}

function appendValue(chunks: JsonChunk[], value: unknown) {
  if (!hasSharedRows(value)) {
    chunks.push(JSON.stringify(value));
  } else if (Array.isArray(value)) {
    appendRows(chunks, value as object[]);
  } else {
    appendFields(chunks, value as Record<string, unknown>);
  }
}

/** The chunks add up to `JSON.stringify(body)`, apart from the order of fields. */
export function encodeJson(body: object): JsonChunk[] {
  const chunks: JsonChunk[] = [];
  appendValue(chunks, body);
  return chunks;
}

export function joinChunks(chunks: JsonChunk[]): Buffer {
  const bytes = Buffer.allocUnsafe(
    sumBy(chunks, chunk => (typeof chunk === 'string' ? Buffer.byteLength(chunk) : chunk.length)),
  );
  let offset = 0;
  for (const chunk of chunks) {
    offset += typeof chunk === 'string' ? bytes.write(chunk, offset) : chunk.copy(bytes, offset);
  }
  return bytes;
}

export function serializeJson(body: object): Buffer {
  return joinChunks(encodeJson(body));
}
