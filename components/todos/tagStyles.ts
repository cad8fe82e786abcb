import { colours } from '../ui';

export const PRIORITY_STYLES = {
  low: { icon: 'flag-outline', colour: colours.secondary },
  high: { icon: 'flag', colour: colours.warning },
} as const;

export const REPLY_STATUS_STYLES = {
  waiting: { icon: 'hourglass-outline', colour: colours.secondary },
  newReply: { icon: 'arrow-undo', colour: colours.success },
  replied: { icon: 'arrow-undo-outline', colour: colours.secondary },
  bounced: { icon: 'alert-circle', colour: colours.danger },
} as const;
