import type { ImapAccountInput } from '@letterdone/core';
import type { ImapServer } from '../stand-ins/imap-server';
import type { DemoDates } from './dates';
import { composeDemoMessage, type DemoMessage } from './mail/demo-message';
import { createHomeMessages } from './mail/home-messages';
import { createHomeThreads } from './mail/home-threads';
import {
  createInternationalHomeMessages,
  createInternationalWorkMessages,
} from './mail/international-messages';
import { createHomeNewsletters, createWorkNewsletters } from './mail/newsletters';
import { HOME_ADDRESS, OWNER_NAME, STUDIO_ADDRESS, WORK_ADDRESS } from './mail/people';
import { createStudioMessages } from './mail/studio-messages';
import { createLongWorkMessages } from './mail/work-long-messages';
import { createWorkMessages } from './mail/work-messages';
import { createWorkThreads } from './mail/work-threads';

export const MAILBOX_PASSWORD = 'demo-password';

interface DemoMailbox {
  displayName: string;
  address: string;
  customFolders: string[];
  messages: DemoMessage[];
}

function getFlags({ unread, folder }: DemoMessage): string[] {
  if (folder === 'Drafts') return ['\\Seen', '\\Draft'];
  return unread ? [] : ['\\Seen'];
}

async function addMailbox(imapServer: ImapServer, mailbox: DemoMailbox): Promise<ImapAccountInput> {
  const { displayName, address, customFolders, messages } = mailbox;
  const accountInput = imapServer.addMailbox(address, MAILBOX_PASSWORD);
  for (const folder of customFolders) imapServer.createFolder(address, folder);

  // A kept database has the UIDs of the previous run. A new UIDVALIDITY makes sync match them again.
  const control = imapServer.imapkit.control.account(address);
  const uidvalidity = Math.floor(Date.now() / 1000);
  for (const { path } of control.listMailboxes()) control.resetUidValidity(path, { uidvalidity });

  for (const message of messages.toSorted(
    (left, right) => left.date.getTime() - right.date.getTime(),
  )) {
    const source = await composeDemoMessage(message, `${OWNER_NAME} <${address}>`);
    const options = { date: message.date, flags: getFlags(message) };
    imapServer.appendMessage(address, message.folder ?? 'INBOX', source, options);
  }
  return { ...accountInput, displayName };
}

/** Returns the `POST /accounts` bodies of Work and Home. Studio is the spare, which stays unlinked. */
export async function addDemoMailboxes(
  imapServer: ImapServer,
  dates: DemoDates,
  imageBaseUrl: string,
): Promise<ImapAccountInput[]> {
  const workInput = await addMailbox(imapServer, {
    displayName: 'Work',
    address: WORK_ADDRESS,
    customFolders: ['Invoices', 'Stockists'],
    messages: [
      ...createWorkMessages(dates),
      ...createWorkThreads(dates),
      ...createLongWorkMessages(dates, imageBaseUrl),
      ...createWorkNewsletters(dates, imageBaseUrl),
      ...createInternationalWorkMessages(dates),
    ],
  });
  const homeInput = await addMailbox(imapServer, {
    displayName: 'Home',
    address: HOME_ADDRESS,
    customFolders: ['Receipts'],
    messages: [
      ...createHomeMessages(dates),
      ...createHomeThreads(dates),
      ...createHomeNewsletters(dates, imageBaseUrl),
      ...createInternationalHomeMessages(dates),
    ],
  });
  await addMailbox(imapServer, {
    displayName: 'Studio',
    address: STUDIO_ADDRESS,
    customFolders: [],
    messages: createStudioMessages(dates),
  });
  return [workInput, homeInput];
}
