import type { DemoDates } from '../dates';
import type { DemoMessage } from './demo-message';

export function createStudioMessages({
  getMinutesAgo,
  getDate,
  formatDay,
}: DemoDates): DemoMessage[] {
  return [
    {
      from: 'Hannah Brooks <hannah.brooks@postbox.example>',
      subject: 'Two places on the beginners’ course?',
      date: getMinutesAgo(48),
      unread: true,
      text: 'Hello,\n\nMy sister and I would love to join the next evening course. Neither of us has touched clay since school. Do you still have room?\n\nHannah',
    },
    {
      from: 'Bookwell <bookings@bookwell.example>',
      subject: 'New booking: taster session for 6',
      date: getDate(-1, '19:12'),
      text: `Samir Aziz has booked a taster session for six people on ${formatDay(9)} at 14:00, and paid £210.\n\nHis note: "One of us is left-handed, if that matters."`,
    },
    {
      from: 'Peter Lund <peter.lund@postbox.example>',
      subject: 'When can I collect my pots?',
      date: getDate(-4, '10:36'),
      text: 'I made two bowls and what was meant to be a jug. Are they out of the kiln yet?',
    },
  ];
}
