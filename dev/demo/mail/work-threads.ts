import type { DemoDates } from '../dates';
import { createImageAttachment, createPdfAttachment } from '../files/attachments';
import { createThread, type DemoMessage } from './demo-message';
import { people } from './people';

const sentByOwner = { folder: 'Sent', from: people.ownerAtWork };

export function createWorkThreads({ getMinutesAgo, getDate, formatDay }: DemoDates): DemoMessage[] {
  return [
    ...createThread('Quote for the spring catalogue', [
      {
        ...sentByOwner,
        to: people.printWorks,
        date: getDate(-6, '10:12'),
        text: 'Hi Dana,\n\nCould you quote for our spring catalogue? It is 32 pages, A5, full colour. We are thinking of 300 or 500 copies.\n\nThanks,\nRobin',
      },
      {
        from: people.printWorks,
        date: getDate(-5, '14:40'),
        text: 'Hi Robin,\n\n300 copies come to £612 and 500 to £790, both on 150 gsm silk. Uncoated stock would suit the photographs better and adds about 8%.\n\nDana',
      },
      {
        ...sentByOwner,
        to: people.printWorks,
        date: getDate(-2, '09:05'),
        text: "Let's go with 500 on the uncoated stock. How soon could you deliver?\n\nRobin",
      },
      {
        from: people.printWorks,
        date: getMinutesAgo(190),
        unread: true,
        text: `We can do 500 copies by ${formatDay(14, 'D MMMM')} if the artwork reaches us by ${formatDay(5)}. The revised quote is attached. Just reply to accept it.\n\nDana`,
        attachments: [
          createPdfAttachment('Quote 2291', [
            'Print Works, for Fernhill Ceramics',
            '500 catalogues, A5, 32 pages, 140 gsm uncoated',
            'Total: £853.20, delivery included',
          ]),
        ],
      },
    ]),
    ...createThread('Celadon test tiles', [
      {
        from: people.tomasz,
        cc: people.priya,
        date: getDate(-3, '11:24'),
        text: 'The second batch is out of the kiln. Recipe B has stopped crazing, but it comes out greener than the sample we showed the shops. Photo attached.\n\nTomasz',
        attachments: [createImageAttachment('Recipe B.png', 'celadon.png')],
      },
      {
        ...sentByOwner,
        to: people.tomasz,
        cc: people.priya,
        date: getDate(-3, '12:02'),
        text: 'I like it better than the sample. Priya, would the shops mind?',
      },
      {
        from: people.priya,
        cc: people.tomasz,
        date: getDate(-1, '15:31'),
        text: 'I rang the three biggest and they are all happy. One of them asked whether we could do a jug in it too.',
      },
    ]),
    ...createThread('Tableware for the new dining room', [
      {
        from: people.restaurant,
        date: getDate(-12, '16:48'),
        text: 'Hello Robin,\n\nWe are opening a second room upstairs and would love to use your plates again. We need 60 dinner plates, 60 side plates and 40 shallow bowls. Is eight weeks realistic?\n\nMarcus\nSalt & Ember',
      },
      {
        ...sentByOwner,
        to: people.restaurant,
        date: getDate(-11, '08:55'),
        text: 'Congratulations, Marcus! Eight weeks works if we settle the glaze this month. Same charcoal as downstairs?',
      },
      {
        from: people.restaurant,
        date: getDate(-9, '22:17'),
        text: 'Something warmer this time. The room gets the evening sun. Could you bring a few samples by?',
      },
      {
        ...sentByOwner,
        to: people.restaurant,
        date: getDate(-8, '09:20'),
        text: 'Of course. I will leave four at the bar tomorrow.',
      },
      {
        from: people.restaurant,
        date: getDate(-2, '17:09'),
        text: 'The kitchen voted and the rust one won by a mile. Please send the deposit invoice and I will pay it this week.',
      },
    ]),
    {
      ...sentByOwner,
      to: 'The Corn Exchange <events@cornexchange.example>',
      subject: `Room for 40 on ${formatDay(85, 'D MMMM')}?`,
      date: getDate(-3, '16:10'),
      text: 'Hello,\n\nWe are looking for a room for our spring launch: about 40 guests, from six until nine, with six tables for display. Is the gallery free that evening?\n\nRobin Hale\nFernhill Ceramics',
    },
    {
      folder: 'Drafts',
      from: people.ownerAtWork,
      to: people.imogen,
      subject: 'Ideas for the open studio',
      date: getDate(-1, '17:42'),
      text: 'Imogen,\n\nA few thoughts before we meet:\n\n- a seconds table by the door\n- wheel demonstrations on the hour\n- ',
    },
  ];
}
