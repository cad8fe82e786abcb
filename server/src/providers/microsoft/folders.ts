import type { FolderRole } from '@letterdone/core';
import type { ProviderFolder } from '../mail-provider';
import type { VendorClient } from '../vendor-client';
import { allowNotFound } from '../vendor-errors';
import { getFolderPath, listPages, requestEach, USER_PATH } from './graph-client';

/** The Outbox holds a message only while Exchange sends it, and is not listed. */
type WellKnownRole = FolderRole | 'outbox';

/** These aliases work in every locale. Version 1.0 of the API has no property that gives them. */
const WELL_KNOWN_FOLDERS: { alias: string; role: WellKnownRole }[] = [
  { alias: 'inbox', role: 'inbox' },
  { alias: 'sentitems', role: 'sent' },
  { alias: 'drafts', role: 'drafts' },
  { alias: 'deleteditems', role: 'trash' },
  { alias: 'junkemail', role: 'spam' },
  { alias: 'archive', role: 'archive' },
  { alias: 'outbox', role: 'outbox' },
];
const FOLDER_QUERY = { $select: 'id,displayName,childFolderCount', $top: 250 };

interface GraphFolder {
  id: string;
  displayName: string;
  childFolderCount: number;
}

function getChildrenPath(parent: ProviderFolder | undefined): string {
  return parent ? `${getFolderPath(parent.providerId)}/childFolders` : `${USER_PATH}/mailFolders`;
}

function findByName(folders: ProviderFolder[], name: string): ProviderFolder | undefined {
  return folders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
}

export class GraphFolders {
  private readonly client: VendorClient;
  private rolesById: Map<string, WellKnownRole> | undefined;

  constructor(client: VendorClient) {
    this.client = client;
  }

  /** Requested once, since the id of a well-known folder never changes. */
  async getRolesById(): Promise<Map<string, WellKnownRole>> {
    this.rolesById ??= new Map(
      await requestEach(WELL_KNOWN_FOLDERS, async ({ alias, role }) => {
        const request = { path: getFolderPath(alias), query: { $select: 'id' } };
        const folder = await allowNotFound(this.client.requestJson<GraphFolder>(request));
        return folder && ([folder.id, role] as const);
      }),
    );
    return this.rolesById;
  }

  /** Graph lists one level at a time. */
  async listFolders(parent?: ProviderFolder): Promise<ProviderFolder[]> {
    const rolesById = await this.getRolesById();
    const folders: ProviderFolder[] = [];
    const request = { path: getChildrenPath(parent), query: FOLDER_QUERY };
    for await (const children of listPages<GraphFolder>(this.client, request)) {
      for (const child of children.filter(({ id }) => rolesById.get(id) !== 'outbox')) {
        const folder = await this.convertFolder(child, parent);
        folders.push(folder);
        if (child.childFolderCount > 0) folders.push(...(await this.listFolders(folder)));
      }
    }
    return folders;
  }

  async createFolder(name: string, role: FolderRole | null): Promise<ProviderFolder> {
    const folders = await this.listFolders();
    const folderWithRole = folders.find((folder) => role !== null && folder.role === role);
    return folderWithRole ?? this.ensurePath(folders, name.split('/'));
  }

  private async ensurePath(folders: ProviderFolder[], levels: string[]): Promise<ProviderFolder> {
    const existingFolder = findByName(folders, levels.join('/'));
    if (existingFolder) return existingFolder;
    const parent =
      levels.length > 1 ? await this.ensurePath(folders, levels.slice(0, -1)) : undefined;
    const folder = await this.client.requestJson<GraphFolder>({
      method: 'POST',
      path: getChildrenPath(parent),
      json: { displayName: levels.at(-1) },
    });
    return this.convertFolder(folder, parent);
  }

  /** In a mailbox without a well-known archive, a top-level folder named Archive is the archive. */
  private async convertFolder(
    { id: providerId, displayName }: GraphFolder,
    parent: ProviderFolder | undefined,
  ): Promise<ProviderFolder> {
    const rolesById = await this.getRolesById();
    const name = parent ? `${parent.name}/${displayName}` : displayName;
    const role = rolesById.get(providerId);
    if (role && role !== 'outbox') return { providerId, name, role };
    const isArchive =
      name.toLowerCase() === 'archive' && ![...rolesById.values()].includes('archive');
    return { providerId, name, role: isArchive ? 'archive' : null };
  }
}
