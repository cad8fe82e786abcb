import type { ProviderChange, ProviderMessage } from '../providers/mail-provider';

type Update = Extract<ProviderChange, { type: 'updated' }>;

/** The net effect of a page of changes, by provider id. */
export interface ChangeSet {
  added: Map<string, ProviderMessage>;
  updated: Map<string, Update>;
  removed: Set<string>;
}

function mergeUpdate<Target extends ProviderMessage | Update>(
  target: Target,
  update: Update,
): Target {
  return {
    ...target,
    unread: update.unread ?? target.unread,
    folderProviderIds: update.folderProviderIds ?? target.folderProviderIds,
  };
}

export function createChangeSet(changes: ProviderChange[]): ChangeSet {
  const changeSet: ChangeSet = { added: new Map(), updated: new Map(), removed: new Set() };
  const { added, updated, removed } = changeSet;
  for (const change of changes) {
    if (change.type === 'added') {
      const { providerId } = change.message;
      updated.delete(providerId);
      removed.delete(providerId);
      added.set(providerId, change.message);
    } else if (change.type === 'removed') {
      added.delete(change.providerId);
      updated.delete(change.providerId);
      removed.add(change.providerId);
    } else {
      const { providerId } = change;
      const message = added.get(providerId);
      if (message) added.set(providerId, mergeUpdate(message, change));
      else updated.set(providerId, mergeUpdate(updated.get(providerId) ?? change, change));
    }
  }
  return changeSet;
}
