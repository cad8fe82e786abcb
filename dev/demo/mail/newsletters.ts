import type { DemoDates } from '../dates';
import { createInlineImage } from '../files/attachments';
import type { DemoMessage } from './demo-message';
import { createNewsletter, type Publisher } from './newsletter-template';

const SERIF = 'Georgia,serif';
const SANS_SERIF = 'Helvetica,Arial,sans-serif';

const fieldNotes: Publisher = {
  name: 'Field Notes',
  domain: 'fieldnotes.example',
  accentColour: '#2f5c48',
  backgroundColour: '#f4f0e6',
  fontFamily: SERIF,
};
const pottersGuild: Publisher = {
  name: 'Potters Guild',
  domain: 'pottersguild.example',
  accentColour: '#a34a28',
  backgroundColour: '#faf0e4',
  fontFamily: SANS_SERIF,
};
const slowMiles: Publisher = {
  name: 'Slow Miles',
  domain: 'slowmiles.example',
  accentColour: '#12588c',
  backgroundColour: '#e8f2f8',
  fontFamily: SANS_SERIF,
};

export function createWorkNewsletters(
  { getDate, formatDay }: DemoDates,
  imageBaseUrl: string,
): DemoMessage[] {
  return [
    createNewsletter({
      publisher: pottersGuild,
      subject: 'Firing for less, and a call for entries',
      date: getDate(-2, '07:00'),
      image: { url: 'cid:terracotta.png', description: 'Three terracotta vases on a shelf' },
      attachments: [createInlineImage('terracotta.png')],
      introduction: 'Twelve members metered their kilns for a year. Here is what they learned.',
      sections: [
        {
          heading: 'Pack tighter, cool slower',
          text: 'A full kiln uses barely more power than a half-empty one. Lighter shelves saved another tenth, and paid for themselves within the year.',
        },
        {
          heading: 'The summer show',
          text: `Entries close on ${formatDay(30, 'D MMMM')}. Send up to three pieces made in the past year.`,
        },
      ],
      linkLabel: 'Enter the show',
    }),
    createNewsletter({
      publisher: pottersGuild,
      subject: 'What makes a glaze food safe?',
      date: getDate(-32, '07:00'),
      image: { url: `${imageBaseUrl}/celadon.png`, description: 'Three green vases on a shelf' },
      introduction: 'A slice of lemon tells you something. A laboratory tells you the rest.',
      sections: [
        {
          heading: 'Testing at a members’ rate',
          text: 'Post a cup in each glaze and have a certificate back in ten days, for £28 a sample.',
        },
      ],
      linkLabel: 'Book a test',
    }),
  ];
}

export function createHomeNewsletters(
  { getMinutesAgo, getDate }: DemoDates,
  imageBaseUrl: string,
): DemoMessage[] {
  return [
    createNewsletter({
      publisher: fieldNotes,
      subject: 'Issue 212: paper that lasts',
      date: getMinutesAgo(155),
      image: { url: `${imageBaseUrl}/valley.png`, description: 'Green hills under a pale sun' },
      introduction:
        'This week, a visit to a small mill that has made paper the same way for two centuries, and sees no reason to stop.',
      sections: [
        {
          heading: 'Rags, water and time',
          text: 'The mill sits where the valley narrows and the river runs fastest. Cotton offcuts arrive from a shirt factory on Mondays and are beaten for nine hours, until the fibres float apart. Each sheet is then lifted from the vat on a wire mould, shaken twice and laid on felt. The shake takes three years to learn. It locks the fibres in both directions, which is why a handmade sheet has no grain and folds as well one way as the other.',
        },
        {
          heading: 'Why old books outlive new ones',
          text: 'A page printed in 1750 is often whiter than one from 1950. Wood pulp made paper cheap, but the acid used to size it slowly eats the page. Libraries now spend fortunes rescuing the last century while the earlier ones sit quietly on the shelf. Most of what the mill makes goes to the people who do that rescuing, in sheets so thin that you can read through them.',
        },
        {
          heading: 'The drying loft',
          text: 'Upstairs, the walls are wooden shutters that open by degrees. Sheets hang in fours over ropes of cow hair, which leaves no stain. In a dry east wind they are ready in three days, and in a wet November it can take three weeks. The owner once tried a heated cabinet. The paper was flat, even and on time, and the customers sent it back.',
        },
        {
          heading: 'One thing to try',
          text: 'Tear a page of newspaper from top to bottom, then from side to side. One tear runs straight and the other wanders. You have just found the grain.',
        },
      ],
      linkLabel: 'See the photographs',
    }),
    createNewsletter({
      publisher: slowMiles,
      subject: 'Five coast walks you can reach by train',
      date: getDate(-5, '08:00'),
      image: { url: 'cid:coast.png', description: 'Blue waves under a clear sky' },
      attachments: [createInlineImage('coast.png')],
      introduction: 'No car, no loop back to the start, and a café at the far end of every one.',
      sections: [
        {
          heading: 'Gull Point to Saltby, 7 miles',
          text: 'Level all the way, with seals at low tide. Trains home leave at ten past the hour.',
        },
        {
          heading: 'The Three Coves, 11 miles',
          text: 'Steep, muddy and worth it. Fill your bottle at the lifeboat station.',
        },
      ],
      linkLabel: 'Get all five routes',
    }),
    createNewsletter({
      publisher: fieldNotes,
      subject: 'Issue 211: the last hour of light',
      date: getDate(-7, '07:30'),
      image: { url: `${imageBaseUrl}/dusk.png`, description: 'Purple hills at sunset' },
      introduction: 'There are three kinds of twilight, and most of us go indoors after the first.',
      sections: [
        {
          heading: 'Stay out a little longer',
          text: 'Eyes need twenty minutes to adjust. Leave the torch in your pocket and the path comes back on its own.',
        },
      ],
      linkLabel: 'Read the whole issue',
    }),
    createNewsletter({
      folder: 'Archive',
      publisher: fieldNotes,
      subject: 'Issue 210: how to read a hedge',
      date: getDate(-14, '07:30'),
      image: { url: `${imageBaseUrl}/valley.png`, description: 'Green hills under a pale sun' },
      introduction: 'Count the kinds of shrub in thirty paces, and you have a guess at its age.',
      sections: [
        {
          heading: 'A century a species',
          text: 'The rule is rough, and botanists love to argue with it. It still makes a walk more interesting.',
        },
      ],
      linkLabel: 'Read the whole issue',
    }),
  ];
}
