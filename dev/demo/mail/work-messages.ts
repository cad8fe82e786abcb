import type { DemoDates } from '../dates';
import {
  createEventAttachment,
  createImageAttachment,
  createPdfAttachment,
} from '../files/attachments';
import type { DemoMessage } from './demo-message';
import { people } from './people';

export function createWorkMessages({ getDate, formatDay }: DemoDates): DemoMessage[] {
  return [
    {
      from: people.accounts,
      subject: "Last month's expenses are due",
      date: getDate(-1, '16:45'),
      text: 'Upload your receipts by the end of today so that they make this pay run. We are still missing the van hire and two train fares.\n\nThank you,\nGareth',
    },
    {
      from: people.priya,
      subject: 'Invitation: catalogue review',
      date: getDate(-2, '10:30'),
      text: `Can we go through the page plan on ${formatDay(3)} at 11:00? I will bring the printouts and something from the bakery.`,
      attachments: [createEventAttachment('Catalogue review', getDate(3, '11:00'))],
    },
    {
      from: people.claySupplier,
      subject: 'Order 48817 is on its way',
      date: getDate(-3, '07:52'),
      text: 'Your pallet has left our works: 40 bags of white stoneware and 10 of porcelain. The driver will ring an hour before arriving. Please keep the loading bay clear.',
    },
    {
      from: 'Ada Whitlock <ada@whitlockphoto.example>',
      subject: 'Two test shots',
      date: getDate(-4, '18:26'),
      text: 'Hi Robin,\n\nI tried the vases on both shelves. The dark one gets my vote for the cover. I have two days free at the end of the month if you would like to book the full shoot.\n\nAda',
      attachments: [
        createImageAttachment('Cover, oak shelf.png', 'celadon.png'),
        createImageAttachment('Cover, walnut shelf.png', 'terracotta.png'),
      ],
    },
    {
      from: 'Northern Makers Fair <stands@makersfair.example>',
      subject: 'Your stand is confirmed: what we need next',
      date: getDate(-5, '09:14'),
      text: `You have stand C12, on the corner by the café. Before the fair, please:\n\n1. Pay the balance of £240 by ${formatDay(10)}.\n2. Send 50 words and one photograph for the guide.\n3. Register your van for a loading slot.\n\nSee you there,\nThe stands team`,
    },
    {
      from: 'Eleanor Finch <eleanor.finch@postbox.example>',
      subject: 'A bowl arrived broken',
      date: getDate(-6, '19:03'),
      text: 'Hello,\n\nMy order came today and the large serving bowl is in three pieces. The mugs are perfect. It was meant as a wedding present, so is there any chance of another within two weeks?\n\nEleanor',
    },
    {
      from: people.tomasz,
      subject: 'Small kiln is running cold',
      date: getDate(-7, '08:11'),
      text: 'The bottom shelf was a full cone under again. I think an element is going. I will keep to bisque in it until somebody has had a look.',
    },
    {
      from: 'Anchor Mutual <policies@anchormutual.example>',
      subject: 'Your certificate of insurance',
      date: getDate(-8, '13:37'),
      text: 'Thank you for renewing your workshop policy. Your certificate is attached. Please check the details and keep it somewhere safe.',
      attachments: [
        createPdfAttachment('Certificate of insurance', [
          'Policy AM-204-7731, Fernhill Ceramics',
          'Public liability: £5,000,000',
          `Valid until ${formatDay(357, 'D MMMM YYYY')}`,
        ]),
      ],
    },
    {
      from: 'Thistle & Twine <buying@thistleandtwine.example>',
      subject: 'Reorder: 24 mugs and 12 butter dishes',
      date: getDate(-10, '11:49'),
      text: 'We sold out over the weekend! Same colours as last time, please, and no rush on the butter dishes if that gets the mugs here sooner.',
    },
    {
      from: people.imogen,
      subject: 'Holiday dates',
      date: getDate(-13, '14:05'),
      text: `I would like to take the week of ${formatDay(45, 'D MMMM')} off. Priya says she can cover the web orders.`,
    },
    {
      from: 'Westgate College <placements@westgate.example>',
      subject: 'Apprentice review: a short form for you',
      date: getDate(-15, '10:22'),
      text: "Dear Robin,\n\nJonah's six-month review is coming up. Could you send us a few lines on his throwing, glazing and timekeeping? His tutor will then arrange a visit.\n\nBest wishes,\nSunita Rao",
    },
    {
      from: 'Shopfront <reports@shopfront.example>',
      subject: 'Your week: 38 orders, £2,164',
      date: getDate(-17, '06:00'),
      html: '<h2>Your week at a glance</h2><table border="1" cellpadding="8" style="border-collapse:collapse"><tr><th align="left">Product</th><th>Sold</th><th>Revenue</th></tr><tr><td>Everyday mug</td><td>41</td><td>£984</td></tr><tr><td>Pasta bowl</td><td>22</td><td>£660</td></tr><tr><td>Stem vase</td><td>13</td><td>£520</td></tr></table><p>Most visitors came from your newsletter.</p>',
    },
    {
      from: 'Hearth Magazine <lucia@hearthmag.example>',
      subject: 'Could we feature the studio?',
      date: getDate(-20, '15:58'),
      text: 'Hi Robin,\n\nI am writing about workshops that supply restaurants, and Marcus at Salt & Ember said I must talk to you. Would you have half an hour for a call?\n\nLucia',
    },
    {
      from: 'Parcelway <business@parcelway.example>',
      subject: 'Your collection time is changing',
      date: getDate(-24, '09:00'),
      text: 'From next month our driver will call between 14:00 and 16:00. Your rates stay the same, and you do not need to do anything.',
    },
    {
      from: people.priya,
      subject: 'Stock count',
      date: getDate(-29, '17:20'),
      text: 'All counted. We are low on side plates and have more egg cups than anyone could need.',
      attachments: [
        {
          filename: 'Stock count.csv',
          content: Buffer.from(
            'Product,Count\r\nEveryday mug,184\r\nSide plate,12\r\nEgg cup,311\r\n',
          ),
        },
      ],
    },
    {
      from: 'Jonah Pike <jonah@fernhill.example>',
      subject: 'Could I use the wheel after hours?',
      date: getDate(-4, '08:47'),
      text: 'I would like to practise teapots before my review. I would use reclaimed clay and lock up afterwards.',
    },
    {
      from: 'Greenwrap <samples@greenwrap.example>',
      subject: 'How did the pulp inserts do?',
      date: getDate(-11, '14:33'),
      text: 'I hope the samples survived your drop test. If you order 500 or more we can press your logo into them at no charge.',
    },
    {
      from: 'The Lantern Hotel <purchasing@lanternhotel.example>',
      subject: 'Soap dishes for 34 bathrooms',
      date: getDate(-16, '12:09'),
      text: 'We are refitting all our rooms and would like something made locally. Could you give us a rough price for 40 dishes, in white?',
    },
    {
      from: people.accounts,
      subject: 'VAT return filed',
      date: getDate(-26, '15:12'),
      text: 'It went in this afternoon. £3,418 will leave the account in about ten days, and there is enough set aside.\n\nGareth',
    },
    {
      folder: 'Archive',
      from: people.landlord,
      subject: 'Fire alarm test in the yard',
      date: getDate(-19, '08:30'),
      text: 'The alarms will sound for about two minutes at ten tomorrow. There is no need to leave the building.',
    },
    {
      folder: 'Archive',
      from: people.imogen,
      subject: 'Spare keys',
      date: getDate(-33, '12:44'),
      text: 'Found them. They were in the teapot with no lid.',
    },
    {
      folder: 'Invoices',
      from: people.claySupplier,
      subject: 'Invoice 48102',
      date: getDate(-31, '10:15'),
      text: 'Your invoice is attached. Payment is due within 30 days.',
      attachments: [
        createPdfAttachment('Invoice 48102', ['40 bags of white stoneware', 'Total: £548.00']),
      ],
    },
    {
      folder: 'Stockists',
      from: 'The Quay Gallery <shop@quaygallery.example>',
      subject: 'Sales for the quarter',
      date: getDate(-22, '16:02'),
      text: 'We sold 57 of your pieces this quarter, our best yet. The transfer should reach you within the week.',
    },
  ];
}
