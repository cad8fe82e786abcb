import { images, type ImageName } from './images';
import { encodePdf } from './pdf';

/** The content type follows from the extension of `filename`. */
export interface DemoAttachment {
  filename: string;
  content: Buffer;
  /** Makes the attachment inline: the HTML refers to it as `cid:<cid>`. */
  cid?: string;
}

export function createPdfAttachment(title: string, lines: string[]): DemoAttachment {
  return { filename: `${title}.pdf`, content: encodePdf(title, lines) };
}

export function createImageAttachment(filename: string, imageName: ImageName): DemoAttachment {
  return { filename, content: images[imageName] };
}

export function createInlineImage(imageName: ImageName): DemoAttachment {
  return { filename: imageName, content: images[imageName], cid: imageName };
}

/** A one-hour event in iCalendar format (RFC 5545). */
export function createEventAttachment(summary: string, startsAt: Date): DemoAttachment {
  const timestamp = startsAt.toISOString().replace(/[-:]|\.\d+/g, '');
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Letterdone//Demo//EN',
    'BEGIN:VEVENT',
    `UID:${timestamp}@calendar.example`,
    `DTSTAMP:${timestamp}`,
    `DTSTART:${timestamp}`,
    'DURATION:PT1H',
    `SUMMARY:${summary}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return { filename: `${summary}.ics`, content: Buffer.from(`${lines.join('\r\n')}\r\n`) };
}
