import { readFileSync } from 'node:fs';

const FIXTURE_DIRECTORY = new URL('../fixtures/mail/', import.meta.url);

/** Larger than what a provider fetches in one piece. */
const LARGE_PART = [
  'Content-Type: application/octet-stream; name="large.bin"',
  'Content-Transfer-Encoding: base64',
  '',
  ...Array(3600).fill('A'.repeat(76)),
].join('\r\n');

/** The fixtures in test/fixtures/mail, each with its entry of expected.json. */
export function loadMailCases() {
  const expectedByFileName = JSON.parse(
    readFileSync(new URL('expected.json', FIXTURE_DIRECTORY), 'utf8'),
  );
  return Object.entries(expectedByFileName).map(([fileName, expected]) => ({
    fileName,
    expected,
    source: readFileSync(new URL(fileName, FIXTURE_DIRECTORY)),
  }));
}

/** Nests the body of `source` in a multipart, with a large attachment as its first or last part. */
export function addLargeAttachment(source: Buffer, position: 'first' | 'last'): Buffer {
  const text = source.toString('latin1');
  const headerEnd = text.indexOf('\r\n\r\n');
  const fields = text.slice(0, headerEnd).split(/\r\n(?![ \t])/);
  const isContentField = (field: string) => /^content-/i.test(field);
  const bodyPart = [...fields.filter(isContentField), text.slice(headerEnd + 2)].join('\r\n');
  const parts = position === 'first' ? [LARGE_PART, bodyPart] : [bodyPart, LARGE_PART];
  const lines = [
    ...fields.filter((field) => !isContentField(field)),
    'Content-Type: multipart/mixed; boundary="=_enlarged"',
    '',
    ...parts.flatMap((part) => ['--=_enlarged', part]),
    '--=_enlarged--\r\n',
  ];
  return Buffer.from(lines.join('\r\n'), 'latin1');
}
