const SLICE_LENGTH = 128 * 1024;

function isLongText(value: unknown): value is string {
  return typeof value === 'string' && value.length > SLICE_LENGTH;
}

export function hasLongText(body: object): boolean {
  return Object.values(body).some(isLongText);
}

/** A surrogate pair that a slice cuts becomes two escapes, which a parser joins again. */
function* sliceJsonString(text: string): Generator<string> {
  yield '"';
  for (let index = 0; index < text.length; index += SLICE_LENGTH) {
    yield JSON.stringify(text.slice(index, index + SLICE_LENGTH)).slice(1, -1);
  }
  yield '"';
}

/** The JSON of the plain object `body` in pieces, each of which is quick to produce. */
export function* sliceJson(body: object): Generator<string> {
  const fields = Object.entries<unknown>({ ...body }).filter(([, value]) => value !== undefined);
  yield '{';
  for (const [index, [name, value]] of fields.entries()) {
    yield `${index === 0 ? '' : ','}${JSON.stringify(name)}:`;
    if (isLongText(value)) yield* sliceJsonString(value);
    else yield JSON.stringify(value);
  }
  yield '}';
}
