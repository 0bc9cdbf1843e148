/**
 * Player rows make up most of a response and are the same in every league. Each is encoded once,
 * and a response copies the bytes.
 */

export interface EncodedJson {
  chunks: Buffer[];
  unsharedByteCount: number;
}

/** Each encoding starts with a comma, so that a list of rows needs no chunk between them. */
const encodingByRow = new WeakMap<object, Buffer>();

/** Marks `row` as a list item that many responses hold. It must not change afterwards. */
export function shareRow<Row extends object>(row: Row): Row {
  encodingByRow.set(row, Buffer.from(formatRow(row)));
  return row;
}

function formatRow(row: object): string {
  return `,${JSON.stringify(row)}`;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Searches nested objects, but not the inside of list items. */
function hasSharedRows(value: unknown): value is object {
  return Array.isArray(value)
    ? value.some((item: object) => encodingByRow.has(item))
    : isObject(value) && Object.values(value).some(hasSharedRows);
}

/** `chunks` hold the bytes of `JSON.stringify(body)`. */
export function encodeJson(body: object): EncodedJson {
  const chunks: Buffer[] = [];
  let unsharedByteCount = 0;
  let pendingText = '';

  function encodeText(text: string): Buffer {
    const chunk = Buffer.from(text);
    unsharedByteCount += chunk.length;
    return chunk;
  }

  function writeRows(rows: object[]) {
    chunks.push(encodeText(`${pendingText}[`));
    rows.forEach((row, index) => {
      const encoding = encodingByRow.get(row) ?? encodeText(formatRow(row));
      chunks.push(index === 0 ? encoding.subarray(','.length) : encoding);
    });
    pendingText = ']';
  }

  function writeFields(value: object) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    fields.forEach(([name, field], index) => {
      pendingText += `${index === 0 ? '{' : ','}${JSON.stringify(name)}:`;
      writeValue(field);
    });
    pendingText += '}';
  }

  function writeValue(value: unknown) {
    if (!hasSharedRows(value)) {
      pendingText += JSON.stringify(value);
    } else if (Array.isArray(value)) {
      writeRows(value as object[]);
    } else {
      writeFields(value);
    }
  }

  writeValue(body);
  chunks.push(encodeText(pendingText));
  return { chunks, unsharedByteCount };
}

export function serializeJson(body: object): Buffer {
  return Buffer.concat(encodeJson(body).chunks);
}
