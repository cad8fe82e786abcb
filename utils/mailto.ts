import type { Draft, RecipientField } from './drafts';
import { parseRecipients } from './recipients';

/** Reads a `mailto:` URL (RFC 6068). Other fields than these, such as `attach`, are ignored. */
export function parseMailto(url: string): Pick<Draft, RecipientField | 'subject' | 'text'> {
  // The part before "?" is one more "to" value. A plus sign is literal here, unlike in a form.
  const query = url
    .replace(/^mailto:/i, 'to=')
    .replace('?', '&')
    .replaceAll('+', '%2B');
  const fields = [...new URLSearchParams(query)];
  const listValues = (name: string) =>
    fields.filter(([key]) => key.toLowerCase() === name).map(([, value]) => value);
  const [subject = ''] = listValues('subject');
  const [body = ''] = listValues('body');
  return {
    to: parseRecipients(listValues('to').join(',')),
    cc: parseRecipients(listValues('cc').join(',')),
    bcc: parseRecipients(listValues('bcc').join(',')),
    subject: subject.replace(/[\r\n]+/g, ' '),
    text: body.replaceAll('\r\n', '\n'),
  };
}
