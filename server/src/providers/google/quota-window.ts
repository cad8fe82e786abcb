const WINDOW_MS = 60_000;

/** Gmail's limit for each user in a project created since May 2026. */
export const DEFAULT_QUOTA_UNITS_PER_MINUTE = 6000;

export const QUOTA_UNITS = {
  getProfile: 1,
  listLabels: 1,
  createLabel: 5,
  listHistory: 2,
  listMessages: 5,
  getMessage: 20,
  getAttachment: 20,
  modifyMessage: 5,
  trashMessage: 5,
  batchModifyMessages: 50,
  sendMessage: 100,
  listDrafts: 5,
  createDraft: 10,
  deleteDraft: 10,
};

/** The quota units that this process spent on one mailbox in the last minute. */
export class QuotaWindow {
  readonly unitsPerMinute: number;
  private entries: { expiresAt: number; units: number }[] = [];

  constructor(unitsPerMinute: number) {
    this.unitsPerMinute = unitsPerMinute;
  }

  record(units: number): void {
    this.entries.push({ expiresAt: performance.now() + WINDOW_MS, units });
  }

  /** How long until `units` more stay within `share` of the quota. */
  getDelayMs(units: number, share = 1): number {
    const now = performance.now();
    this.entries = this.entries.filter((entry) => entry.expiresAt > now);
    const spentUnits = this.entries.reduce((total, entry) => total + entry.units, 0);
    let excessUnits = spentUnits + units - this.unitsPerMinute * share;
    let delayMs = 0;
    for (const entry of this.entries) {
      if (excessUnits <= 0) break;
      excessUnits -= entry.units;
      delayMs = Math.ceil(entry.expiresAt - now);
    }
    return delayMs;
  }
}
