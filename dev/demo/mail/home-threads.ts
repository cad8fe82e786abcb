import type { DemoDates } from '../dates';
import { createImageAttachment } from '../files/attachments';
import { createThread, type DemoMessage } from './demo-message';
import { people } from './people';

const sentByOwner = { folder: 'Sent', from: people.ownerAtHome };

export function createHomeThreads({ getDate, formatDay }: DemoDates): DemoMessage[] {
  return [
    ...createThread('Cottage for the long weekend', [
      {
        from: people.noor,
        cc: people.felix,
        date: getDate(-7, '20:41'),
        text: 'Found one! It sleeps six, has a wood stove and is ten minutes from the pub. This is the view from the kitchen. £140 each for three nights. Are you both in?',
        attachments: [createImageAttachment('Kitchen window.png', 'valley.png')],
      },
      {
        from: people.felix,
        cc: people.noor,
        date: getDate(-7, '21:03'),
        text: 'In. I can drive if nobody minds sharing the back seat with the dog.',
      },
      {
        ...sentByOwner,
        to: `${people.noor}, ${people.felix}`,
        date: getDate(-6, '07:48'),
        text: 'Count me in, and I will gladly sit with the dog.',
      },
      {
        from: people.noor,
        cc: people.felix,
        date: getDate(-1, '08:26'),
        unread: true,
        text: `Booked! Robin, three jobs for you:\n\n- Send me your £140 by ${formatDay(6, 'dddd')}\n- Book a table at the Drovers for the first night\n- Borrow the big map from Owen\n\nN x`,
      },
    ]),
    ...createThread("Mum's birthday", [
      {
        from: people.brother,
        date: getDate(-9, '13:12'),
        text: 'It is the big one this year. Lunch somewhere nice, or do we attempt a surprise?',
      },
      {
        ...sentByOwner,
        to: people.brother,
        date: getDate(-9, '18:30'),
        text: 'She would hate a surprise. Lunch, and I will make her a new teapot.',
      },
      {
        from: people.brother,
        date: getDate(-4, '12:55'),
        text: `The Boathouse can take twelve of us on ${formatDay(23)}. I will sort the cake if you ring Aunt Carol.`,
      },
    ]),
    ...createThread('Dripping kitchen tap', [
      {
        ...sentByOwner,
        to: people.plumber,
        date: getDate(-12, '07:35'),
        text: 'Hi Callum,\n\nThe kitchen mixer has started dripping again. Could you look at it when you are next nearby?\n\nRobin',
      },
      {
        from: people.plumber,
        date: getDate(-11, '17:50'),
        text: 'That will be the cartridge. Send me a photo of the tap and I will bring the right one. Should be about £60 all in.',
      },
    ]),
  ];
}
