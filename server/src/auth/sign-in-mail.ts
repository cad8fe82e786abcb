import type { AppLanguage } from '@letterdone/core';
import { MESSAGE_KIND_HEADER_NAME, SIGN_IN_HEADER_VALUE } from '../mime/headers';
import type { SystemMail } from './mailer';
import { SIGN_IN_MAIL_TEXTS } from './sign-in-mail-texts';

interface SignInRequest {
  email: string;
  code: string;
  language: AppLanguage;
}

/** The browser link carries the code in its fragment, which reaches no server and no log. */
export function createSignInLinks(webAppUrl: string, email: string, code: string) {
  const parameters = new URLSearchParams({ email, code }).toString();
  return {
    browserLink: `${webAppUrl}sign-in#${parameters}`,
    appLink: `letterdone://sign-in?${parameters}`,
  };
}

export function composeSignInMail(
  webAppUrl: string,
  { email, code, language }: SignInRequest,
): SystemMail {
  const texts = SIGN_IN_MAIL_TEXTS[language];
  const { browserLink, appLink } = createSignInLinks(webAppUrl, email, code);
  // URLSearchParams has percent-encoded every other character that is special in HTML.
  const escapeLink = (link: string) => link.replaceAll('&', '&amp;');
  return {
    to: email,
    subject: texts.subject,
    headers: {
      [MESSAGE_KIND_HEADER_NAME]: SIGN_IN_HEADER_VALUE,
      'Auto-Submitted': 'auto-generated',
    },
    text: [
      `${texts.openInBrowser}\n${browserLink}`,
      `${texts.openInApp}\n${appLink}`,
      texts.enterCode,
      code,
      texts.footer,
    ].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:32px 16px;background:#0f172a;font-family:Inter,Helvetica,Arial,sans-serif">
<div style="max-width:400px;margin:auto;padding:32px 24px;border-radius:24px;background:#1e293b;color:#cbd5e1;font-size:15px;text-align:center">
<div style="width:56px;margin:auto;border-radius:16px;background:#7c3aed;color:#fff;font-size:30px;line-height:56px">&#10003;</div>
<h1 style="margin:16px 0 24px;color:#f8fafc;font-size:22px">${texts.subject}</h1>
<a href="${escapeLink(browserLink)}" style="display:block;padding:14px;border-radius:12px;background:#7c3aed;color:#fff;font-weight:bold;text-decoration:none">${texts.openInBrowser}</a>
<a href="${escapeLink(appLink)}" style="display:block;padding:14px;color:#b79bff;font-weight:bold;text-decoration:none">${texts.openInApp}</a>
<p>${texts.enterCode}</p>
<p style="margin:0;color:#f8fafc;font-size:32px;font-weight:bold;letter-spacing:6px">${code}</p>
<p style="margin:24px 0 0;color:#a3b1c6;font-size:13px">${texts.footer}</p>
</div>
</body>
</html>`,
  };
}
