import { accountKindSchema, type AccountKind } from '@letterdone/core';
import type { MailProviders } from '../stand-ins/mail-providers';
import type { DemoDates } from './dates';
import { composeDemoMessage, type DemoMessage } from './mail/demo-message';
import { createHomeMessages } from './mail/home-messages';
import { createHomeThreads } from './mail/home-threads';
import {
  createInternationalHomeMessages,
  createInternationalWorkMessages,
} from './mail/international-messages';
import { createHomeNewsletters, createWorkNewsletters } from './mail/newsletters';
import {
  HOME_ADDRESS,
  OWNER_NAME,
  SPARE_ADDRESSES,
  STUDIO_ADDRESS,
  WORK_ADDRESS,
} from './mail/people';
import { createStudioMessages } from './mail/studio-messages';
import { createLongWorkMessages } from './mail/work-long-messages';
import { createWorkMessages } from './mail/work-messages';
import { createWorkThreads } from './mail/work-threads';

export const MAILBOX_PASSWORD = 'demo-password';

interface DemoMailbox {
  kind: AccountKind;
  address: string;
  /** Labels, in a Google mailbox. */
  customFolders?: string[];
  messages: DemoMessage[];
}

function createDemoMailboxes(dates: DemoDates, imageBaseUrl: string): DemoMailbox[] {
  const welcomeMessage = {
    from: 'Postmaster <postmaster@mail.example>',
    subject: 'Your new mailbox is ready',
    date: dates.getMinutesAgo(5),
    text: 'You can send and receive mail from now on.',
  };
  return [
    {
      kind: 'microsoft',
      address: WORK_ADDRESS,
      customFolders: ['Invoices', 'Stockists'],
      messages: [
        ...createWorkMessages(dates),
        ...createWorkThreads(dates),
        ...createLongWorkMessages(dates, imageBaseUrl),
        ...createWorkNewsletters(dates, imageBaseUrl),
        ...createInternationalWorkMessages(dates),
      ],
    },
    {
      kind: 'google',
      address: HOME_ADDRESS,
      customFolders: ['Receipts'],
      messages: [
        ...createHomeMessages(dates),
        ...createHomeThreads(dates),
        ...createHomeNewsletters(dates, imageBaseUrl),
        ...createInternationalHomeMessages(dates),
      ],
    },
    { kind: 'imap', address: STUDIO_ADDRESS, messages: createStudioMessages(dates) },
    ...accountKindSchema.options.map((kind) => ({
      kind,
      address: SPARE_ADDRESSES[kind],
      messages: [welcomeMessage],
    })),
  ];
}

function getFlags({ unread, folder }: DemoMessage): string[] {
  if (folder === 'Drafts') return ['\\Seen', '\\Draft'];
  return unread ? [] : ['\\Seen'];
}

/** A kept database has the UIDs of the previous run. A new UIDVALIDITY makes sync match them again. */
function renewUidValidity({ imap }: MailProviders, address: string): void {
  const control = imap.imapkit.control.account(address);
  const uidvalidity = Math.floor(Date.now() / 1000);
  for (const { path } of control.listMailboxes()) control.resetUidValidity(path, { uidvalidity });
}

async function addMailbox(providers: MailProviders, mailbox: DemoMailbox): Promise<void> {
  const { kind, address, customFolders = [], messages } = mailbox;
  if (kind === 'imap') providers.imap.addMailbox(address, MAILBOX_PASSWORD);
  else providers[kind].addMailbox(address, OWNER_NAME);
  for (const folder of customFolders) providers[kind].createFolder(address, folder);
  if (kind === 'imap') renewUidValidity(providers, address);

  const oldestFirst = messages.toSorted(
    (left, right) => left.date.getTime() - right.date.getTime(),
  );
  for (const message of oldestFirst) {
    const source = await composeDemoMessage(message, `${OWNER_NAME} <${address}>`);
    const options = { date: message.date, flags: getFlags(message) };
    providers[kind].appendMessage(address, message.folder ?? 'INBOX', source, options);
  }
}

export async function addDemoMailboxes(
  providers: MailProviders,
  dates: DemoDates,
  imageBaseUrl: string,
): Promise<void> {
  for (const mailbox of createDemoMailboxes(dates, imageBaseUrl))
    await addMailbox(providers, mailbox);
}
