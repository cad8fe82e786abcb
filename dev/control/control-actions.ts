import type { PlanEvent } from '@letterdone/core';
import { findOrCreateUser } from '../../server/src/auth/users';
import type { ServerContext } from '../../server/src/context';
import { grantCredits } from '../../server/src/credits/adjustments';
import { composeDemoMessage } from '../demo/mail/demo-message';
import { HOME_ADDRESS, people, STUDIO_ADDRESS, WORK_ADDRESS } from '../demo/mail/people';
import { DEMO_USER_EMAIL } from '../demo/user';
import type { StandIns } from '../environment/stand-ins';
import type { ImapServer } from '../stand-ins/imap-server';

export interface ControlAction {
  /** Unique, since it is also the value that the form posts. */
  label: string;
  run: () => unknown;
}

export interface ControlSection {
  title: string;
  actions: ControlAction[];
}

async function deliverMessage(
  provider: Pick<ImapServer, 'appendMessage'>,
  address: string,
): Promise<void> {
  const message = {
    from: people.noor,
    subject: 'Lunch tomorrow?',
    text: 'I am passing the yard at about one. Are you free?',
    date: new Date(),
  };
  provider.appendMessage(address, 'INBOX', await composeDemoMessage(message, address));
}

export function createControlSections(
  context: ServerContext,
  { providers, model, store }: StandIns,
): ControlSection[] {
  const getUserId = async () => (await findOrCreateUser(context, DEMO_USER_EMAIL)).id;
  const sendPlanEvent = async (type: PlanEvent['type']) => store.sendEvent(await getUserId(), type);
  return [
    {
      title: 'New mail',
      actions: [
        { label: 'Deliver to Work', run: () => deliverMessage(providers.microsoft, WORK_ADDRESS) },
        { label: 'Deliver to Home', run: () => deliverMessage(providers.google, HOME_ADDRESS) },
        { label: 'Deliver to Studio', run: () => deliverMessage(providers.imap, STUDIO_ADDRESS) },
      ],
    },
    {
      title: 'Tokens',
      actions: [
        {
          label: 'Revoke Work (Microsoft)',
          run: () => providers.microsoft.revokeTokens(WORK_ADDRESS),
        },
        { label: 'Revoke Home (Google)', run: () => providers.google.revokeTokens(HOME_ADDRESS) },
      ],
    },
    {
      title: 'Plan and credit',
      actions: [
        { label: 'Renew the plan', run: () => sendPlanEvent('renewal') },
        { label: 'Fail a payment', run: () => sendPlanEvent('grace') },
        { label: 'Expire the plan', run: () => sendPlanEvent('expiry') },
        {
          label: 'Add 20 prepaid credits',
          run: async () => grantCredits(context.db, await getUserId(), 20, context.clock.now()),
        },
      ],
    },
    {
      title: 'Stand-in model',
      actions: [
        { label: 'Fail every call', run: () => model.setScript({ failure: 'error' }) },
        { label: 'Break off mid-answer', run: () => model.setScript({ failure: 'brokenStream' }) },
        { label: 'Answer normally', run: () => model.setScript({}) },
      ],
    },
  ];
}
