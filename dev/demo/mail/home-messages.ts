import type { DemoDates } from '../dates';
import {
  createEventAttachment,
  createImageAttachment,
  createPdfAttachment,
} from '../files/attachments';
import type { DemoMessage } from './demo-message';
import { people } from './people';

export function createHomeMessages({
  getMinutesAgo,
  getDate,
  formatDay,
}: DemoDates): DemoMessage[] {
  return [
    {
      from: 'Northside Dental <reception@northsidedental.example>',
      subject: `Your appointment on ${formatDay(6, 'D MMMM')}`,
      date: getMinutesAgo(100),
      unread: true,
      text: `Please confirm or choose another time. Your check-up with Dr Okafor is on ${formatDay(6)} at 09:20.\n\nReply to this message to confirm. If you need to cancel, please give us a day's notice.`,
      attachments: [createEventAttachment('Dental check-up', getDate(6, '09:20'))],
    },
    {
      from: people.library,
      subject: 'Your reservation is ready',
      date: getDate(-1, '14:02'),
      text: `Collect it from the front desk by ${formatDay(6)}.\n\nA Year of Slow Walks\nShelf mark 914.2`,
    },
    {
      from: 'Rail Tickets <bookings@railtickets.example>',
      subject: `Your booking for ${formatDay(5, 'dddd')}`,
      date: getDate(-1, '10:47'),
      text: `Coach C, seat 42. Your train leaves Harbour Central at 08:12 on ${formatDay(5)} and reaches Aldermoor at 10:31.\n\nShow the attached ticket on your phone. Your reference is KT7-P4Q.`,
      attachments: [
        createPdfAttachment('Ticket KT7-P4Q', [
          'Harbour Central to Aldermoor',
          `${formatDay(5)}, 08:12`,
          'Coach C, seat 42',
        ]),
      ],
    },
    {
      from: people.mother,
      subject: 'The sky last night',
      date: getDate(-2, '08:04'),
      text: 'Taken from the top field. Your father says it is the best one this year, and he says that every week.\n\nAre you eating properly?\n\nMum x',
      attachments: [createImageAttachment('IMG_2041.png', 'dusk.png')],
    },
    {
      from: people.energySupplier,
      subject: 'Time for a meter reading',
      date: getDate(-3, '09:30'),
      text: `Send us a reading by ${formatDay(4)} and your next bill will be based on what you really used. It takes about a minute at https://brightwell.example/readings.`,
    },
    {
      from: 'Parcelway <tracking@parcelway.example>',
      subject: 'We left your parcel with a neighbour',
      date: getDate(-4, '13:19'),
      text: 'You were out, so your parcel from Tern Books is at number 18. It was signed for at 13:16.',
    },
    {
      from: 'Millbrook Allotments <secretary@millbrookplots.example>',
      subject: 'Plot rents and the spring work day',
      date: getDate(-6, '11:00'),
      text: `Dear plot holders,\n\nRents are due by ${formatDay(20, 'D MMMM')}: £38 for a half plot and £70 for a full one.\n\nWe will clear the ditch and mend the gate on ${formatDay(29)}. Bring gloves. There will be soup.\n\nMargaret`,
    },
    {
      from: 'Spoke & Chain <workshop@spokeandchain.example>',
      subject: 'Your bike is ready',
      date: getDate(-8, '16:33'),
      text: 'New chain, new brake pads and a straight back wheel. That comes to £64. We are open until six.',
    },
    {
      from: people.felix,
      subject: 'That lentil recipe',
      date: getDate(-10, '21:14'),
      text: 'As promised:\n\n250 g red lentils\n1 onion, 3 cloves of garlic, a thumb of ginger\n1 tin of coconut milk\n2 tsp cumin, 1 tsp turmeric\n\nSoften the onion, add everything else with 600 ml of water and simmer for 25 minutes. More lime than seems sensible.',
    },
    {
      from: 'Tidewater Bank <statements@tidewaterbank.example>',
      subject: 'Your statement is ready',
      date: getDate(-13, '05:45'),
      text: 'The statement for your account ending 4471 is now in the app. We will never ask for your PIN or password by email.',
    },
    {
      from: 'Harbour Singers <choir@harboursingers.example>',
      subject: 'Rehearsals move to the school hall',
      date: getDate(-14, '19:27'),
      text: 'The church roof is being mended, so we are at Mill Lane School for the next six weeks. Same time, side entrance. Altos, please look at bars 40 to 62.',
    },
    {
      from: 'Riverside Vets <care@riversidevets.example>',
      subject: 'Biscuit is due a booster',
      date: getDate(-16, '10:10'),
      text: "It is nearly a year since Biscuit's last vaccination. Reply with a day that suits you and we will find a quiet slot, as we know how he feels about dogs.",
    },
    {
      from: 'The Regal <tickets@regalcinema.example>',
      subject: 'Your membership renews next month',
      date: getDate(-21, '12:00'),
      text: 'Another year costs £45 and includes four free tickets. You still have one left from this year, so do use it.',
    },
    {
      from: 'Dev Patel <dev.patel@postbox.example>',
      subject: 'Ladder',
      date: getDate(-26, '18:08'),
      text: 'Thanks for the loan. It is back behind your shed, and there is a jar of marmalade on the step.\n\nDev (no. 18)',
    },
    {
      from: 'City Council <waste@citycouncil.example>',
      subject: 'Your recycling day is changing',
      date: getDate(-34, '09:15'),
      text: 'From next month we will collect recycling on Tuesdays. Please put your boxes out by seven in the morning.',
    },
    {
      from: 'Bea Okonkwo <bea@okonkwo.example>',
      subject: 'Book club is at mine this month',
      date: getDate(-5, '20:52'),
      text: `${formatDay(12)}, half past seven. Come even if you have not finished it. I certainly have not.`,
    },
    {
      from: 'Clearview Opticians <hello@clearview.example>',
      subject: 'Your glasses have arrived',
      date: getDate(-11, '11:41'),
      text: 'Drop in whenever suits you. The fitting takes about ten minutes.',
    },
    {
      from: 'Harbour Lido <swim@harbourlido.example>',
      subject: 'Early swims are back',
      date: getDate(-19, '07:05'),
      text: 'The boiler is mended, and we open at half past six again on weekdays. We have added two weeks to your pass.',
    },
    {
      from: people.mother,
      subject: 'A box of your things',
      date: getDate(-30, '15:46'),
      text: 'We have been clearing the loft and found your school reports and a very lumpy ashtray. Your first pot! Shall I keep it?\n\nMum x',
    },
    {
      folder: 'Archive',
      from: people.library,
      subject: 'Thank you for returning 2 items',
      date: getDate(-18, '17:21'),
      text: 'You have nothing on loan and nothing to pay.',
    },
    {
      folder: 'Receipts',
      from: 'Tern Books <orders@ternbooks.example>',
      subject: 'Receipt for order 10442',
      date: getDate(-7, '22:05'),
      text: 'Glazes from Natural Sources, paperback: £22.00\nDelivery: free\n\nThank you for buying from an independent bookshop.',
    },
    {
      folder: 'Receipts',
      from: people.energySupplier,
      subject: 'We have received your payment',
      date: getDate(-27, '06:30'),
      text: 'Thank you for your payment of £96.00. Your account is £41.18 in credit.',
    },
    {
      folder: 'Junk',
      from: 'Prize Desk <winner@lucky-draw.example>',
      subject: 'Final notice: claim your cruise',
      date: getDate(-2, '03:12'),
      unread: true,
      text: 'You have been selected from millions. Reply today to claim your cabin.',
    },
    {
      folder: 'Trash',
      from: 'Parcelway <feedback@parcelway.example>',
      subject: 'How did we do?',
      date: getDate(-3, '13:20'),
      text: 'Tell us about your delivery in just twelve short questions.',
    },
  ];
}
