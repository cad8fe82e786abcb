import { assert, emailAddress, property, stringMatching } from 'fast-check';
import { formatDateTime, formatListDate, formatRelativeDay } from '../../utils/dates';
import { extractDigits } from '../../utils/digits';
import { completeImapForm, parseImapForm } from '../../utils/imapForm';
import { parseSignInLink } from '../../utils/signInLink';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

describe('parseSignInLink', () => {
  test.each(['https://mail.example/app/sign-in#', 'letterdone://sign-in?'])(
    'reads any address and code after %s',
    (prefix) => {
      assert(
        property(emailAddress({ size: 'xsmall' }), stringMatching(/^\d{6}$/), (email, code) => {
          const url = prefix + new URLSearchParams({ email, code });
          expect(parseSignInLink(url)).toEqual({ email, code });
        }),
        { seed: 1 },
      );
    },
  );

  test.each([
    'letterdone://sign-in',
    'letterdone://sign-in?code=123456',
    'letterdone://todos?email=a%40b.example&code=123456',
    'letterdone://sign-in?email=%E0%A4%A&code=1',
  ])('ignores %s', (url) => {
    expect(parseSignInLink(url)).toBeNull();
  });
});

test.each(['123 456', ' 123-456\n', '１２３４５６'])('extractDigits reads %j', (text) => {
  expect(extractDigits(text)).toBe('123456');
});

describe('the IMAP form', () => {
  test('suggests conventional hosts for an unknown domain', () => {
    expect(completeImapForm({ address: 'ada@Studio.example ' })).toMatchObject({
      imapHost: 'imap.studio.example',
      smtpHost: 'smtp.studio.example',
    });
  });

  test("does not give a provider's hosts to a domain that only contains its name", () => {
    expect(completeImapForm({ address: 'ada@me.com.example' }).imapHost).toBe(
      'imap.me.com.example',
    );
  });

  test('keeps an edited host', () => {
    expect(completeImapForm({ address: 'ada@aol.com', imapHost: 'own.example' }).imapHost).toBe(
      'own.example',
    );
  });

  test('uses the plaintext ports when TLS is off', () => {
    expect(completeImapForm({ tls: false })).toMatchObject({ imapPort: '143', smtpPort: '587' });
  });

  test('accepts spaces and capitals around pasted values', () => {
    const values = completeImapForm({
      address: ' Ada@Studio.example',
      password: 'secret',
      imapHost: ' MAIL.Studio.example ',
      imapPort: ' 993 ',
    });
    expect(parseImapForm(values).input).toMatchObject({
      address: 'ada@studio.example',
      imapHost: 'mail.studio.example',
      imapPort: 993,
    });
  });

  test('names the empty required fields', () => {
    expect(parseImapForm(completeImapForm({})).invalidFields).toEqual([
      'address',
      'password',
      'imapHost',
      'smtpHost',
    ]);
  });
});

describe('dates', () => {
  const now = '2027-01-15T12:00';

  test.each([
    ['2027-01-15T00:05', '00:05'],
    ['2027-01-14T23:59', 'Thu'],
    ['2027-01-08T12:00', '8 Jan'],
    ['2026-12-31T12:00', '31 Dec 2026'],
  ])('formatListDate shows %s as %s', (date, expected) => {
    expect(formatListDate(date, now)).toBe(expected);
  });

  test.each([
    ['2027-01-14', 'Yesterday'],
    ['2027-01-15', 'Today'],
    ['2027-01-16', 'Tomorrow'],
    ['2027-01-21', 'Thu'],
    ['2028-01-22', '22 Jan 2028'],
  ])('formatRelativeDay shows %s as %s', (date, expected) => {
    expect(formatRelativeDay(date, now)).toBe(expected);
  });

  test("formatDateTime follows the device's 24-hour setting", () => {
    expect(formatDateTime('2027-01-15T17:30', now)).toBe('Today, 17:30');
  });
});
