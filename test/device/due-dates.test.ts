import { APP_LANGUAGES } from '@letterdone/core';
import { getPresetDate, getReminderTime, replaceDueDay } from '../../utils/dueDates';
import { findDuePhrase } from '../../utils/duePhrases';

const WEDNESDAY_NOON = new Date('2027-01-06T12:00');
const toTimestamp = (localTime: string) => new Date(localTime).toISOString();

test.each([
  ['en-US', 'Pay rent friday 5pm', 'Pay rent', toTimestamp('2027-01-08T17:00')],
  ['en-US', 'Sign the form by tomorrow', 'Sign the form', '2027-01-07'],
  ['en-US', 'Call Dana on Monday about the quote', 'Call Dana about the quote', '2027-01-11'],
  ['en-US', 'Renew 3/2', 'Renew', '2027-03-02'],
  ['en-GB', 'Renew 3/2', 'Renew', '2027-02-03'],
  ['en-US', 'tomorrow', 'tomorrow', '2027-01-07'],
  ['de-DE', 'Miete zahlen bis Freitag', 'Miete zahlen', '2027-01-08'],
  ['es', 'Pagar el alquiler el viernes', 'Pagar el alquiler', '2027-01-08'],
  ['fr', 'Payer le loyer demain', 'Payer le loyer', '2027-01-07'],
  ['ja', '明日までに家賃を払う', '家賃を払う', '2027-01-07'],
])('in %s, "%s" names a due date', (languageTag, text, remainingText, dueAt) => {
  expect(findDuePhrase(text, languageTag, WEDNESDAY_NOON)).toEqual({ remainingText, dueAt });
});

test.each([
  'Buy 12 stamps',
  'Upload December receipts',
  'Notes from yesterday',
  'Invoice 2041',
  'Order now',
])('"%s" names no due date', (text) => {
  expect(findDuePhrase(text, 'en-US', WEDNESDAY_NOON)).toBeNull();
});

test.each(APP_LANGUAGES)('the example title in %s names Friday at 17:00', (language) => {
  const { titlePlaceholder } = require(`../../locales/${language}/todos.json`).edit;
  expect(findDuePhrase(titlePlaceholder, language, WEDNESDAY_NOON).dueAt).toBe(
    toTimestamp('2027-01-08T17:00'),
  );
});

test.each([
  ['2027-01-04', '2027-01-11'],
  ['2027-01-09', '2027-01-11'],
  ['2027-01-10', '2027-01-18'],
])('on %s, next week is %s', (today, expectedDate) => {
  expect(getPresetDate('nextWeek', today)).toBe(expectedDate);
});

test('moving a due date keeps its local time', () => {
  expect(replaceDueDay(toTimestamp('2027-01-08T17:00'), '2027-07-01')).toBe(
    toTimestamp('2027-07-01T17:00'),
  );
});

test('a date without a time reminds at 09:00', () => {
  expect(getReminderTime('2027-01-08')).toBe(Date.parse('2027-01-08T09:00'));
});
