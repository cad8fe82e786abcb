import type { DemoMessage } from './demo-message';

interface Newsletter extends Pick<
  DemoMessage,
  'folder' | 'subject' | 'date' | 'unread' | 'attachments'
> {
  publisher: Publisher;
  /** A `cid:` URL for an inline image, or an `http:` URL for a remote one. */
  image: { url: string; description: string };
  introduction: string;
  sections: { heading: string; text: string }[];
  linkLabel: string;
}

export interface Publisher {
  name: string;
  domain: string;
  accentColour: string;
  backgroundColour: string;
  fontFamily: string;
}

/** A 600 px table with inline styles and a media query, as bulk mail tools produce. */
function renderHtml({
  publisher,
  subject,
  image,
  introduction,
  sections,
  linkLabel,
}: Newsletter): string {
  const { name, domain, accentColour, backgroundColour, fontFamily } = publisher;
  const sectionsHtml = sections.map(
    ({ heading, text }) =>
      `<h2 style="margin:24px 0 6px;font-size:18px;color:${accentColour}">${heading}</h2><p style="margin:0">${text}</p>`,
  );
  return `<!doctype html>
<html><head><style>@media (max-width:620px){.page{width:100%!important}.content{padding:20px!important}}</style></head>
<body style="margin:0;background:${backgroundColour}">
<div style="display:none">${introduction}</div>
<table class="page" role="presentation" align="center" width="600" cellpadding="0" cellspacing="0" style="font-family:${fontFamily};font-size:16px;line-height:1.55;color:#26262b">
<tr><td align="center" style="padding:18px;font-weight:bold;letter-spacing:3px;text-transform:uppercase;color:${accentColour}">${name}</td></tr>
<tr><td><img src="${image.url}" alt="${image.description}" width="600" style="display:block;width:100%;height:auto"></td></tr>
<tr><td class="content" style="padding:32px;background:#ffffff">
<h1 style="margin:0 0 12px;font-size:25px;line-height:1.2">${subject}</h1>
<p style="margin:0">${introduction}</p>
${sectionsHtml.join('\n')}
<p style="margin:28px 0 0"><a href="https://${domain}/" style="display:inline-block;padding:12px 22px;border-radius:6px;background:${accentColour};color:#ffffff;text-decoration:none">${linkLabel}</a></p>
</td></tr>
<tr><td align="center" style="padding:20px;font-size:13px;color:#55555c">You signed up at ${domain}. <a href="https://${domain}/unsubscribe" style="color:#55555c">Unsubscribe</a></td></tr>
</table></body></html>`;
}

export function createNewsletter(newsletter: Newsletter): DemoMessage {
  const { publisher, image, introduction, sections, linkLabel, ...fields } = newsletter;
  const { name, domain } = publisher;
  return {
    ...fields,
    from: `${name} <news@${domain}>`,
    text: [introduction, ...sections.map(({ heading, text }) => `${heading}\n${text}`)].join(
      '\n\n',
    ),
    html: renderHtml(newsletter),
    headers: {
      'List-Id': `${name} <news.${domain}>`,
      'List-Unsubscribe': `<mailto:unsubscribe@${domain}?subject=unsubscribe>, <https://${domain}/unsubscribe>`,
    },
  };
}
