export function createFlagsPart() {
  const createFeatures = (labels: boolean) => ({ labels, snooze: true, sendLater: true, ai: true });
  const flags = {
    ai: true,
    subscription: true,
    providers: { google: true, microsoft: true, imap: true },
    accountFeatures: {
      google: createFeatures(true),
      microsoft: createFeatures(false),
      imap: createFeatures(false),
    },
  };
  return { flags, handlers: { getFlags: () => flags } };
}
