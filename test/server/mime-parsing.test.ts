import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { messageBodySchema } from '@letterdone/core';
import { normalizeAttachmentMetadata } from '../../server/src/mime/attachment-metadata';
import { INDEXED_HEADER_FIELDS, parseHeaders } from '../../server/src/mime/headers';
import { parseBody } from '../../server/src/mime/message-body';
import { createSnippet, MAX_SNIPPET_LENGTH } from '../../server/src/mime/snippet';
import { loadMailCases } from '../support/mail-cases';

const PROPERTY_OPTIONS = { seed: 20250303, numRuns: 300 };
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

const joinLines = (...lines) => Buffer.from(lines.join('\r\n'));
const parseLines = (...lines) => parseBody(joinLines(...lines), { showRemoteImages: false });

describe('parseHeaders', () => {
  test('gives empty values for an empty header block', () => {
    expect(parseHeaders(Buffer.alloc(0))).toEqual({
      from: { address: '', name: '' },
      to: [],
      cc: [],
      subject: '',
      sentAt: null,
      internetMessageId: null,
      referenceIds: [],
      kind: 'regular',
    });
  });

  test.each([
    ['Auto-Submitted: auto-replied', 'autoReply'],
    ['Auto-Submitted: Auto-Generated (vacation)', 'autoReply'],
    ['X-Autoreply: yes', 'autoReply'],
    ['Precedence: auto_reply', 'autoReply'],
    ['Auto-Submitted: no', 'regular'],
    ['Precedence: list', 'regular'],
    ['Content-Type: multipart/report; boundary=b;\r\n report-type="delivery-status"', 'bounce'],
    ['X-Failed-Recipients: jo@mail.example', 'bounce'],
    ['From: MAILER-DAEMON@mail.example\r\nAuto-Submitted: auto-replied', 'bounce'],
    ['From: MAILER-DAEMON <>', 'bounce'],
    ['X-Letterdone-Kind: sign-in\r\nAuto-Submitted: auto-generated', 'signIn'],
  ])('classifies %j as %s', (header, expectedKind) => {
    expect(parseHeaders(joinLines(header)).kind).toBe(expectedKind);
  });

  test.each([
    ['Fri, 7 Mar 2025 11:14:00 +0100 (CET)', '2025-03-07T10:14:00Z'],
    ['Fri, 7 Mar 2025 11:14:00 +0100 CET', '2025-03-07T10:14:00Z'],
    ['Fri, 7 Mar 2025 11:14:00 GMT+0100', '2025-03-07T10:14:00Z'],
    ['7 Mar 25 11:14 EST', '2025-03-07T16:14:00Z'],
    ['Fri, 7 Mar 2025 11(hour) : 14 : 00 -0000', '2025-03-07T11:14:00Z'],
    ['2025-03-07T11:14:00Z', '2025-03-07T11:14:00Z'],
  ])('reads the date %j', (value, expected) => {
    expect(parseHeaders(joinLines(`Date: ${value}`)).sentAt).toEqual(new Date(expected));
  });

  test.each(['', 'issue 1', 'Fri, 7 Mar 2025 11:14:00', 'Thu, 1 Jan 1970 00:00:00 +0000'])(
    'treats the date %j as missing',
    (value) => {
      expect(parseHeaders(joinLines(`Date: ${value}`)).sentAt).toBeNull();
    },
  );

  test('flattens groups and repeated recipient fields', () => {
    const { to } = parseHeaders(
      joinLines('To: Team: a@mail.example, b@mail.example;', 'To: c@mail.example'),
    );
    expect(to.map(({ address }) => address)).toEqual([
      'a@mail.example',
      'b@mail.example',
      'c@mail.example',
    ]);
  });

  test('keeps a subject that holds a Unicode line separator', () => {
    expect(parseHeaders(joinLines('Subject: One\u2028two')).subject).toBe('One two');
  });

  test('adds missing angle brackets to a Message-ID', () => {
    expect(parseHeaders(joinLines('Message-ID: 1@mail.example')).internetMessageId).toBe(
      '<1@mail.example>',
    );
  });

  test('merges References and In-Reply-To without duplicates', () => {
    const source = joinLines('In-Reply-To: <2@x> <3@x> (from Jo)', 'References: <1@x>,', ' <2@x>');
    expect(parseHeaders(source).referenceIds).toEqual(['<1@x>', '<2@x>', '<3@x>']);
  });

  test('keeps the root and the newest ids of a long chain', () => {
    const ids = Array.from({ length: 300 }, (_, index) => `<${index}@x>`);
    const { referenceIds } = parseHeaders(joinLines(`References: ${ids.join(' ')}`));
    expect(referenceIds).toEqual([ids[0], ...ids.slice(-49)]);
  });

  test('returns bounded, storable text for any field values', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('=?utf-8?Q?=00?=', '=?utf-16le?B?PdgA?=', '=?x?B?', '?=', '😀'.repeat(600)),
      fc.constantFrom('<', '>', '"', '(', ',', ':', ';', '\0', '\r\n ', 'a@mail.example'),
    );
    const line = fc
      .tuple(fc.constantFrom(...INDEXED_HEADER_FIELDS), fc.array(fragment))
      .map(([name, fragments]) => `${name}: ${fragments.join('')}`);
    const property = fc.property(fc.array(line), (lines) => {
      const { from, to, cc, subject, internetMessageId, referenceIds } = parseHeaders(
        joinLines(...lines),
      );
      const mailboxTexts = [from, ...to, ...cc].flatMap(Object.values);
      for (const text of [subject, internetMessageId ?? '', ...referenceIds, ...mailboxTexts]) {
        expect(text).not.toMatch(UNSTORABLE_CHARACTER);
        expect(text.length).toBeLessThanOrEqual(1000);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createSnippet', () => {
  test.each([
    ['a quotation', 'Yes.\r\n\r\nOn 3 March, Jo <jo@mail.example> wrote:\r\n> Lunch?', 'Yes.'],
    [
      'a wrapped attribution',
      'Yes.\n\nOn 3 March, Jo <jo@mail.example>\nwrote:\n\n> Lunch?',
      'Yes.',
    ],
    ['a flattened quotation', 'Yes. On 3 March 2027, Jo wrote: Lunch?', 'Yes.'],
    ['a truncated attribution', 'Yes. On Wed, 3 Mar 2027 at 09:05, Jo <jo@ma', 'Yes.'],
    ['a quotation above the reply', 'Am 3. März schrieb Jo:\n> Essen?\n\nJa.', 'Ja.'],
    ['an Outlook quotation', 'Yes.\n\n-----Original Message-----\nFrom: Jo', 'Yes.'],
    [
      'URLs',
      'Shop <https://shop.example/a> now (https://shop.example/b) https://x.example',
      'Shop now',
    ],
    ['image placeholders', '[image: Logo] Hello [cid:logo@mail.example]', 'Hello'],
    ['terminal colour codes', '\u001b[32mBackup done\u001b[0m', 'Backup done'],
    ['horizontal rules', '==========\nNews\n----------', 'News'],
    ['only the markers where all text is quoted', '> Lunch?\n> At noon.', 'Lunch? At noon.'],
  ])('drops %s from plain text', (_name, text, expected) => {
    expect(createSnippet({ content: Buffer.from(text), contentType: 'text/plain' })).toBe(expected);
  });

  test.each([
    ['preheader padding', '<div hidden>Sale&#847;&zwnj;&nbsp;&zwnj;&shy;</div>Hello', 'Sale Hello'],
    ['a quotation', 'Yes.<div>On 3 March Jo wrote:</div><blockquote>Lunch?</blockquote>', 'Yes.'],
    ['a truncated tag', 'Hello<img src="https://img.example/a', 'Hello'],
    ['a truncated style sheet', 'Hello<style>p { color', 'Hello'],
    ['a truncated comment', 'Hello<!--[if mso]><table', 'Hello'],
    ['a truncated entity', 'Hello&zwn', 'Hello'],
  ])('drops %s from HTML', (_name, html, expected) => {
    expect(createSnippet({ content: Buffer.from(html), contentType: 'text/html' })).toBe(expected);
  });

  test('keeps a sentence that starts with a date', () => {
    const text = 'Booked. On Wed, 3 Mar 2027 at 09:05, Dr Lee will see you.';
    expect(createSnippet({ content: Buffer.from(text), contentType: 'text/plain' })).toBe(text);
  });

  test('keeps the joiners inside words and emoji', () => {
    const text = 'می\u200cروم 👩\u200d💻';
    expect(createSnippet({ content: Buffer.from(text), contentType: 'text/plain' })).toBe(text);
  });

  test.each([
    ['base64', Buffer.from('Grüße 🥐').toString('base64')],
    ['quoted-printable', 'Gr=C3=BC=C3=\r\n=9Fe =F0=9F=A5=90'],
  ])('decodes %s that is cut at any byte', (transferEncoding, encoded) => {
    const snippets = Array.from(encoded, (_, index) =>
      createSnippet({
        content: Buffer.from(encoded.slice(0, index + 1)),
        contentType: 'text/plain',
        transferEncoding,
        charset: 'utf-8',
      }),
    );
    expect(snippets.at(-1)).toBe('Grüße 🥐');
    expect(snippets.filter((snippet) => !'Grüße 🥐'.startsWith(snippet))).toEqual([]);
  });

  test('returns bounded, storable text for any bytes', () => {
    const part = fc.record({
      content: fc.uint8Array({ maxLength: 1000, size: 'max' }).map((bytes) => Buffer.from(bytes)),
      contentType: fc.constantFrom('text/plain', 'text/html'),
      transferEncoding: fc.constantFrom('base64', 'quoted-printable', '8bit', undefined),
      charset: fc.constantFrom('utf-8', 'utf-16', 'iso-2022-jp', 'gbk', 'unknown', undefined),
    });
    const property = fc.property(part, (generatedPart) => {
      const snippet = createSnippet(generatedPart);
      expect(snippet).not.toMatch(UNSTORABLE_CHARACTER);
      expect(snippet.length).toBeLessThanOrEqual(MAX_SNIPPET_LENGTH);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('normalizeAttachmentMetadata', () => {
  test.each([
    ['../../notes/plan.pdf', 'application/pdf', 'notes_plan.pdf'],
    ['C:\\scans\\plan.pdf', 'application/pdf', 'C__scans_plan.pdf'],
    ['Invoice 03/2025.pdf', 'application/pdf', 'Invoice 03_2025.pdf'],
    ['plan\u202efdp.exe', 'application/octet-stream', 'planfdp.exe'],
    ['plan\r\n\0.pdf', 'application/pdf', 'plan.pdf'],
    ['..', 'application/pdf', 'attachment.pdf'],
    ['', 'message/rfc822', 'message.eml'],
    ['', 'not a type', 'attachment.bin'],
  ])('turns the name %j of type %s into %j', (name, contentType, expectedName) => {
    expect(normalizeAttachmentMetadata({ name, contentType }).name).toBe(expectedName);
  });

  test('cuts a long name to 255 bytes and keeps its extension', () => {
    const metadata = { name: `${'議'.repeat(200)}.pdf`, contentType: 'application/pdf' };
    expect(normalizeAttachmentMetadata(metadata).name).toBe(`${'議'.repeat(83)}.pdf`);
  });
});

describe('parseBody', () => {
  test('reads recipients and their display names', async () => {
    const body = await parseLines(
      'From: Jo <jo@mail.example>',
      'Cc: "Roe, Al" <al@mail.example>, bo@mail.example',
      'Bcc: cy@mail.example',
      'Reply-To: desk@mail.example',
      '',
      'Hello',
    );
    expect(body).toMatchObject({
      cc: ['al@mail.example', 'bo@mail.example'],
      bcc: ['cy@mail.example'],
      replyTo: ['desk@mail.example'],
      names: { 'jo@mail.example': 'Jo', 'al@mail.example': 'Roe, Al' },
    });
  });

  test.each([
    [
      '<mailto:off@list.example?subject=stop>,\r\n <https://list.example/off?a=1,\r\n 2>',
      { mailto: 'mailto:off@list.example?subject=stop', url: 'https://list.example/off?a=1,2' },
    ],
    [
      '=?us-ascii?Q?=3Chttps=3A=2F=2Flist=2Eexample=2Foff=3E?=',
      { mailto: null, url: 'https://list.example/off' },
    ],
    ['mailto:off@list.example', { mailto: 'mailto:off@list.example', url: null }],
    ['<javascript:alert(1)>', null],
  ])('reads List-Unsubscribe %j', async (value, expected) => {
    expect((await parseLines(`List-Unsubscribe: ${value}`, '', 'Hello')).unsubscribe).toEqual(
      expected,
    );
  });

  test.each(['text/plain', 'text/html'])('drops NUL from a %s body', async (contentType) => {
    const { text, html } = await parseLines(`Content-Type: ${contentType}`, '', 'He\0llo');
    expect(html ?? text).toBe('Hello');
  });

  test('uses the plain alternative where the HTML is blank', async () => {
    const body = await parseLines(
      'Content-Type: multipart/alternative; boundary=b\r\n',
      '--b\r\n\r\nHello',
      '--b\r\nContent-Type: text/html\r\n\r\n<html><body> </body></html>',
      '--b--',
    );
    expect(body).toMatchObject({ html: null, text: 'Hello' });
  });

  test('does not list an AMP alternative as an attachment', async () => {
    const body = await parseLines(
      'Content-Type: multipart/alternative; boundary=b\r\n',
      '--b\r\nContent-Type: text/x-amp-html\r\n\r\n<p>Hello</p>',
      '--b\r\nContent-Type: text/html\r\n\r\n<p>Hello</p>',
      '--b--',
    );
    expect(body.attachments).toEqual([]);
  });

  test('shows the raw body of a multipart message whose boundary never occurs', async () => {
    const body = await parseLines('Content-Type: multipart/mixed; boundary=b', '', 'Hello');
    expect(body).toMatchObject({ text: 'Hello', simplified: true });
  });

  test('returns a valid body for any corruption of a fixture', async () => {
    const edit = fc.record({
      offset: fc.nat(),
      deletedCount: fc.nat(80),
      inserted: fc.uint8Array(),
    });
    const applyEdit = (source, { offset, deletedCount, inserted }) => {
      const start = offset % (source.length + 1);
      return Buffer.concat([
        source.subarray(0, start),
        inserted,
        source.subarray(start + deletedCount),
      ]);
    };
    const property = fc.asyncProperty(
      fc.constantFrom(...loadMailCases()),
      fc.array(edit),
      async (mailCase, edits) => {
        const source = edits.reduce(applyEdit, mailCase.source);
        const body = await parseBody(source, { showRemoteImages: false });
        expect(messageBodySchema.safeParse(body).error).toBeUndefined();
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
