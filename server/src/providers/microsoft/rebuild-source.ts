import MailComposer from 'nodemailer/lib/mail-composer';

const MIME_HEADER_LINE = /^(?:content-[^:]*|mime-version):/i;

interface SourceContent {
  text?: string;
  html?: string;
  attachments?: { filename: string; contentType: string; cid: string; content: Buffer }[];
}

/** Builds a message from another one's header lines and a part of its content. */
export async function rebuildSource(
  headerLines: string[],
  content: SourceContent,
): Promise<Buffer> {
  const composer = new MailComposer({
    ...content,
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const entity = await composer.compile().build();
  const bodyOffset = entity.indexOf('\r\n\r\n');
  // MailComposer also writes a Date and a Message-ID of its own.
  const entityLines = entity.toString('utf8', 0, bodyOffset).split(/\r\n(?![ \t])/);
  const lines = [
    ...headerLines.filter((line) => !MIME_HEADER_LINE.test(line)),
    ...entityLines.filter((line) => MIME_HEADER_LINE.test(line)),
  ];
  return Buffer.concat([Buffer.from(lines.join('\r\n')), entity.subarray(bodyOffset)]);
}
