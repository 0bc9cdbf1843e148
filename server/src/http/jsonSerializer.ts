/**
 * Player rows make up most of a response and are the same in every league. Each is encoded once,
 * and a response copies the bytes.
 */

/** Each encoding starts with a comma, so that a list of rows needs no chunk between them. */
const encodingByRow = new WeakMap<object, Buffer>();

/** Marks `row` as a list item that many responses hold. It must not change afterwards. */
export function shareRow<Row extends object>(row: Row): Row {
  encodingByRow.set(row, encodeRow(row));
  return row;
}

function encodeRow(row: unknown): Buffer {
  return Buffer.from(`,${JSON.stringify(row)}`);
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

/** Returns the bytes of `JSON.stringify(body)`. */
export function serializeJson(body: object): Buffer {
  const chunks: Buffer[] = [];
  let pendingText = '';

  function writeRows(rows: object[]) {
    chunks.push(Buffer.from(`${pendingText}[`));
    rows.forEach((row, index) => {
      const encoding = encodingByRow.get(row) ?? encodeRow(row);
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
  return Buffer.concat([...chunks, Buffer.from(pendingText)]);
}
