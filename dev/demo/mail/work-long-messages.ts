import type { DemoDates } from '../dates';
import { createPdfAttachment } from '../files/attachments';
import type { DemoMessage } from './demo-message';
import { people } from './people';

/** Bodies of over 1,500 characters that list tasks, for summaries and action extraction. */
export function createLongWorkMessages(
  { getMinutesAgo, getDate, formatDay }: DemoDates,
  imageBaseUrl: string,
): DemoMessage[] {
  const renewalDay = formatDay(52, 'D MMMM');
  return [
    {
      from: people.landlord,
      cc: people.accounts,
      subject: `Lease renewal: three things before ${formatDay(4, 'dddd')}`,
      date: getMinutesAgo(14),
      unread: true,
      html: `<div style="font-family:Helvetica,Arial,sans-serif;line-height:1.5">
<p>Your lease for Unit 4 comes up for renewal on ${renewalDay}. The rent stays as it is. To get everything in place we need three things from you this week.</p>
<ol>
<li>Please sign and return the renewal form by ${formatDay(4)}.</li>
<li>Send us a copy of your insurance certificate.</li>
<li>Tell us which morning suits you for the annual inspection.</li>
</ol>
<p>The new term runs for three years, with a break clause after eighteen months that either side can use on three months' notice. Your deposit carries over, so there is nothing more to pay on signing.</p>
<p>The service charge rises from £84 to £91 a month. Most of the increase pays for the new lighting in the yard and a second weekly recycling collection, which several tenants asked for. A full breakdown will come with your next statement.</p>
<p>The inspection takes about forty minutes. Our surveyor will look at the roof lights, the fire doors and the ventilation around both kilns, so it helps if neither is being fired that day. Somebody who knows where the isolators are should be on site.</p>
<p>You asked last autumn about the storage cage next to the loading bay. It becomes free at the end of next month, and as the nearest tenant you have first refusal at £45 a month. There is a box for it on the form.</p>
<p>Finally, the yard will be resurfaced in the spring. The work should take four days, during which deliveries will use the gate on Chandler Street. We will give you at least two weeks' notice of the dates.</p>
<p>If you would like to talk any of this through before you sign, I am in the yard office every weekday morning, and you are welcome to drop in without an appointment.</p>
<p>Kind regards,<br><b>Helen Marsh</b><br>Harbour Properties</p>
<img src="${imageBaseUrl}/coast.png" alt="Harbour Properties" width="160" height="80"></div>`,
      attachments: [
        createPdfAttachment('Renewal form', [
          'Tenant: Fernhill Ceramics, Unit 4, Harbour Yard',
          `New term: three years from ${renewalDay}`,
          'Rent: £1,450 a month. Service charge: £91 a month.',
          '[  ] We would like the storage cage at £45 a month.',
          '',
          'Signed: ______________________   Date: ____________',
        ]),
      ],
    },
    {
      from: people.imogen,
      to: [people.ownerAtWork, people.priya, people.tomasz].join(', '),
      subject: 'Notes from the planning meeting',
      date: getDate(-1, '12:18'),
      text: `Hi all,

Here is what we covered this morning, with the actions at the end.

Sales. Last quarter finished 12% ahead of the year before. Nearly all of the growth came from restaurants. The web shop was flat, and the two craft fairs barely paid for the van. We agreed to do only one fair this year and put the money into the catalogue.

Production. The large kiln is running four times a week, which is as much as it can take. Losses are down to 6% since Tomasz slowed the first firing. If the Salt & Ember order is confirmed we will be full for two months, so new wholesale orders should be quoted at ten weeks.

Packaging. We had nine breakages in transit, seven of them large bowls. The pulp inserts passed the drop test and cost 14p more a parcel than what we use now. Everyone thought that was worth it.

Prices. Clay goes up 5% next month and the electricity contract ends in the summer. We will hold retail prices until the autumn, but wholesale needs to rise by about 4% with the new catalogue. Stockists should hear that from us before they read it.

People. Our apprentice finishes in June and would like to stay. We would all like that too, provided the numbers work for four days a week.

Open studio. Last year's brought in about 300 people and cleared the seconds shelf by lunchtime. We will hold it over two days this time, and ask the other workshops in the yard to open on the same weekend so that we can share the cost of the posters.

Actions:
- Robin: send the new wholesale price list to stockists by ${formatDay(7)}.
- Robin: book the photographer for the catalogue.
- Priya: order 500 pulp inserts.
- Tomasz: get two quotes for new kiln elements.

We meet again on ${formatDay(13)} at ten.

Imogen`,
    },
  ];
}
