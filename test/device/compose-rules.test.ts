import fc from 'fast-check';
import { joinBody, splitBody } from '../../utils/draftContent';
import { parseMailto } from '../../utils/mailto';
import {
  formatRecipient,
  hasFinishedRecipient,
  listAddresses,
  parseRecipients,
} from '../../utils/recipients';
import { createResponseFields } from '../../utils/responses';
import { createHeader } from '../support/message-header';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

describe('recipient lists', () => {
  test.each([
    'ada@a.example, bo@b.example',
    'ada@a.example;bo@b.example;',
    'ada@a.example\r\nbo@b.example\r\n',
    'ada@a.example bo@b.example',
    '"Whitlock, Ada" <ada@a.example>, Bo Lund <bo@b.example>',
    '“Whitlock; Ada” <ada@a.example> mailto:bo@b.example',
    '\u202aada@a.example\u202c、ｂｏ＠ｂ.example',
    'ada@a.example, ADA@a.example, bo@b.example',
  ])('reads two addresses from %j', (text) => {
    expect(listAddresses(parseRecipients(text))).toEqual(['ada@a.example', 'bo@b.example']);
  });

  test('keeps the first half of an address with a stray space as an invalid entry', () => {
    expect(listAddresses(parseRecipients('ada whitlock@a.example'))).toEqual([
      'ada',
      'whitlock@a.example',
    ]);
  });

  test('reads back any name that it formats', () => {
    const names = fc
      .string({ unit: 'grapheme-ascii' })
      .map((name) => name.replace(/ +/g, ' ').trim());
    fc.assert(
      fc.property(names, (name) => {
        const recipient = { address: 'ada@a.example', name };
        expect(parseRecipients(formatRecipient(recipient))).toEqual([recipient]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['Ada Whit', false],
    ['"Whitlock, ', false],
    ['ada@a.example', false],
    ['ada@a.example ', true],
    ['Ada <ada@a.example>', true],
  ])('typing %j finishes an entry: %s', (text, expected) => {
    expect(hasFinishedRecipient(text)).toBe(expected);
  });
});

describe('replies and forwards', () => {
  const userAddresses = {
    accountAddress: 'me@work.example',
    ownAddresses: ['me@work.example', 'me@home.example'],
  };

  function createResponse(mode, fields = {}) {
    const body = { cc: [], replyTo: [], names: {}, text: '', attachments: [] };
    return createResponseFields(
      mode,
      createHeader({ ...body, from: 'ada@a.example', ...fields }),
      userAddresses,
    );
  }

  test('a reply goes to Reply-To', () => {
    expect(listAddresses(createResponse('reply', { replyTo: ['list@a.example'] }).to)).toEqual([
      'list@a.example',
    ]);
  });

  test("reply-all leaves out the user's addresses and duplicates", () => {
    const { to, cc } = createResponse('replyAll', {
      to: ['ME@work.example', 'bo@b.example'],
      cc: ['me@home.example', 'ada@a.example', 'cy@c.example'],
    });
    expect([to, cc].map(listAddresses)).toEqual([
      ['ada@a.example', 'bo@b.example'],
      ['cy@c.example'],
    ]);
  });

  test('a reply to a Sent copy goes to its recipients', () => {
    const { to } = createResponse('reply', {
      folder: 'sent',
      from: 'me@work.example',
      to: ['bo@b.example'],
    });
    expect(listAddresses(to)).toEqual(['bo@b.example']);
  });

  test("a reply to the user's other account goes to that account", () => {
    expect(listAddresses(createResponse('reply', { from: 'me@home.example' }).to)).toEqual([
      'me@home.example',
    ]);
  });

  test.each([
    ['reply', 'Lease', 'Re: Lease'],
    ['reply', 'AW: Lease', 'AW: Lease'],
    ['reply', 'Report: Q1', 'Re: Report: Q1'],
    ['forward', 'Re: Lease', 'Fwd: Re: Lease'],
  ])('%s turns the subject %j into %j', (mode, subject, expected) => {
    expect(createResponse(mode, { subject }).subject).toBe(expected);
  });

  test('a reply quotes each line one level deeper', () => {
    const { quote } = createResponse('reply', { text: 'Yes.\r\n\r\n> Friday?\r\n' });
    expect(quote).toMatch(/<ada@a\.example> wrote:\n> Yes\.\n>\n>> Friday\?$/);
  });

  test('a forwarded subject is not read as a translation template', () => {
    const subject = '{{recipients}} $t(common:undo) $&';
    expect(createResponse('forward', { subject }).quote).toContain(
      `Subject: ${subject}\nTo: me@work.example`,
    );
  });
});

describe('bodies', () => {
  test('a body splits into the parts that it was joined from', () => {
    const parts = {
      text: 'Yes.\n\nThanks',
      signature: 'Robin',
      quote: 'Ada wrote:\n> Friday?\n>\n> Ada',
    };
    expect(splitBody(joinBody(parts), 'Robin')).toEqual(parts);
  });

  test('splitting any body loses nothing', () => {
    const lines = fc.array(
      fc.constantFrom('', '', 'Text', '-- ', 'Robin', 'Ada wrote:', '> Quote'),
    );
    fc.assert(
      fc.property(lines, (bodyLines) => {
        const body = bodyLines.join('\n');
        expect(joinBody(splitBody(body, 'Robin'))).toBe(body);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('mailto: URLs', () => {
  test('reads the recipients, subject and body', () => {
    expect(
      parseMailto('mailto:ada+shop@a.example?CC=bo@b.example&subject=1+1%20%26%0A2&body=A%0D%0AB'),
    ).toEqual({
      to: [{ address: 'ada+shop@a.example', name: '' }],
      cc: [{ address: 'bo@b.example', name: '' }],
      bcc: [],
      subject: '1+1 & 2',
      text: 'A\nB',
    });
  });

  test('keeps a stray percent sign', () => {
    expect(parseMailto('mailto:?subject=50% off').subject).toBe('50% off');
  });
});
