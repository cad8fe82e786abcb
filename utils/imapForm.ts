import {
  emailAddressSchema,
  imapAccountInputSchema,
  type ImapAccountInput,
} from '@letterdone/core';
import { findMailPreset } from './mailPresets';

/** The Add Account form, as typed. */
export interface ImapFormValues {
  address: string;
  password: string;
  username: string;
  imapHost: string;
  imapPort: string;
  smtpHost: string;
  smtpPort: string;
  tls: boolean;
}

export type ImapTextFieldName = Exclude<keyof ImapFormValues, 'tls'>;

/** Fills each field that is not in `edits` from the address's provider, or by convention. */
export function completeImapForm(edits: Partial<ImapFormValues>): ImapFormValues {
  const { address = '', tls = true } = edits;
  const preset = findMailPreset(address);
  const [localPart = '', domain = ''] =
    emailAddressSchema.safeParse(address).data?.split('@') ?? [];
  return {
    address,
    password: '',
    username: preset?.usesLocalPart ? localPart : '',
    imapHost: preset?.imapHost ?? (domain && `imap.${domain}`),
    imapPort: tls ? '993' : '143',
    smtpHost: preset?.smtpHost ?? (domain && `smtp.${domain}`),
    smtpPort: tls ? String(preset?.smtpPort ?? 465) : '587',
    tls,
    ...edits,
  };
}

interface ImapFormResult {
  /** Undefined while any field is invalid. */
  input: ImapAccountInput | undefined;
  invalidFields: ImapTextFieldName[];
}

export function parseImapForm(values: ImapFormValues): ImapFormResult {
  const { data, error } = imapAccountInputSchema.safeParse({
    ...values,
    kind: 'imap',
    username: values.username.trim() || undefined,
    imapPort: Number(values.imapPort.normalize('NFKC')),
    smtpPort: Number(values.smtpPort.normalize('NFKC')),
  });
  const invalidFields = error?.issues.map(({ path }) => path[0] as ImapTextFieldName) ?? [];
  return { input: data, invalidFields };
}
