/** What a provider expects in the password field. Each is a key of `accounts:passwordHints`. */
export type PasswordKind =
  'regular' | 'appPassword' | 'appPasswordWithTwoFactor' | 'generatedCode' | 'oauthOnly';

export interface MailPreset {
  name: string;
  domains: RegExp;
  imapHost: string;
  smtpHost: string;
  /** Defaults to 465. */
  smtpPort?: number;
  passwordKind: PasswordKind;
  /** IMAP is off until the user turns it on in the provider's settings. */
  needsImapEnabled?: boolean;
  /** The login name is the part of the address before the @. */
  usesLocalPart?: boolean;
}

function createHosts(domain: string) {
  return { imapHost: `imap.${domain}`, smtpHost: `smtp.${domain}` };
}

const MAIL_PRESETS: MailPreset[] = [
  {
    name: 'Gmail',
    domains: /^(gmail|googlemail)\.com$/,
    ...createHosts('gmail.com'),
    passwordKind: 'appPassword',
  },
  {
    name: 'Outlook',
    domains: /^((outlook|hotmail|live)\.(com|co\.uk|co\.jp|de|es|fr|it|jp)|msn\.com)$/,
    imapHost: 'outlook.office365.com',
    smtpHost: 'smtp-mail.outlook.com',
    smtpPort: 587,
    passwordKind: 'oauthOnly',
  },
  {
    name: 'iCloud',
    domains: /^(icloud|me|mac)\.com$/,
    ...createHosts('mail.me.com'),
    smtpPort: 587,
    passwordKind: 'appPassword',
  },
  {
    name: 'Yahoo',
    domains: /^(yahoo\.(com|co\.uk|ca|de|es|fr|it)|ymail\.com|rocketmail\.com)$/,
    ...createHosts('mail.yahoo.com'),
    passwordKind: 'appPassword',
  },
  {
    name: 'AOL',
    domains: /^(aol|aim)\.com$/,
    ...createHosts('aol.com'),
    passwordKind: 'appPassword',
  },
  {
    name: 'Fastmail',
    domains: /^fastmail\.(com|fm)$/,
    ...createHosts('fastmail.com'),
    passwordKind: 'appPassword',
  },
  {
    name: 'Zoho',
    domains: /^zoho(mail)?\.com$/,
    ...createHosts('zoho.com'),
    passwordKind: 'appPasswordWithTwoFactor',
    needsImapEnabled: true,
  },
  {
    name: 'Zoho',
    domains: /^zoho(mail)?\.eu$/,
    ...createHosts('zoho.eu'),
    passwordKind: 'appPasswordWithTwoFactor',
    needsImapEnabled: true,
  },
  {
    name: 'GMX',
    domains: /^gmx\.(net|de|at|ch)$/,
    imapHost: 'imap.gmx.net',
    smtpHost: 'mail.gmx.net',
    passwordKind: 'appPasswordWithTwoFactor',
    needsImapEnabled: true,
  },
  {
    name: 'GMX',
    domains: /^gmx\.com$/,
    imapHost: 'imap.gmx.com',
    smtpHost: 'mail.gmx.com',
    passwordKind: 'appPasswordWithTwoFactor',
    needsImapEnabled: true,
  },
  {
    name: 'WEB.DE',
    domains: /^web\.de$/,
    ...createHosts('web.de'),
    smtpPort: 587,
    passwordKind: 'appPasswordWithTwoFactor',
    needsImapEnabled: true,
    usesLocalPart: true,
  },
  {
    name: 'Yandex',
    domains: /^(yandex\.(com|ru)|ya\.ru)$/,
    ...createHosts('yandex.com'),
    passwordKind: 'appPassword',
    needsImapEnabled: true,
  },
  {
    name: 'Mail.ru',
    domains: /^(mail|bk|list|inbox)\.ru$/,
    ...createHosts('mail.ru'),
    passwordKind: 'appPassword',
  },
  {
    name: 'QQ Mail',
    domains: /^qq\.com$/,
    ...createHosts('qq.com'),
    passwordKind: 'generatedCode',
    needsImapEnabled: true,
  },
  {
    name: '163 Mail',
    domains: /^163\.com$/,
    ...createHosts('163.com'),
    passwordKind: 'generatedCode',
    needsImapEnabled: true,
  },
  {
    name: '126 Mail',
    domains: /^126\.com$/,
    ...createHosts('126.com'),
    passwordKind: 'generatedCode',
    needsImapEnabled: true,
  },
  {
    name: 'mailbox.org',
    domains: /^mailbox\.org$/,
    ...createHosts('mailbox.org'),
    passwordKind: 'appPasswordWithTwoFactor',
  },
  {
    name: 'Posteo',
    domains: /^posteo\.(de|net)$/,
    imapHost: 'posteo.de',
    smtpHost: 'posteo.de',
    passwordKind: 'regular',
  },
];

/** Finds the provider of `address`, which may have spaces around it and capitals. */
export function findMailPreset(address: string): MailPreset | undefined {
  const [, domain = ''] = address.trim().toLowerCase().split('@');
  return MAIL_PRESETS.find(({ domains }) => domains.test(domain));
}
