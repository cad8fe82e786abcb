import type { FetchMessageObject, ImapFlow } from 'imapflow';
import { KIND_HEADER_FIELDS, parseMessageKind } from '../../mime/headers';
import { createSnippet, SNIPPET_HTML_BYTES, SNIPPET_TEXT_BYTES } from '../../mime/snippet';
import type { MessagePreview } from '../mail-provider';
import { hasAttachments, listBodyParts, type BodyPart } from '../parts/body-structure';
import { fetchRows } from './fetch-rows';
import { isFolderSelected, selectKnownFolder } from './folders';
import { formatProviderId, groupByFolder } from './message-ids';

/** In order of preference. */
const SNIPPET_SOURCES = [
  { contentType: 'text/plain', maxLength: SNIPPET_TEXT_BYTES },
  { contentType: 'text/html', maxLength: SNIPPET_HTML_BYTES },
];

/** One FETCH names one section for all its messages, and the text's section varies with nesting. */
function groupPartsBySection(rows: FetchMessageObject[], contentType: string) {
  const groups = new Map<string, Map<number, BodyPart>>();
  for (const { uid, bodyStructure } of rows) {
    const part = listBodyParts(bodyStructure).find(
      ({ role, node }) => role === 'text' && node.type === contentType,
    );
    if (!part) continue;
    const partsByUid = groups.get(part.section) ?? new Map<number, BodyPart>();
    groups.set(part.section, partsByUid.set(uid, part));
  }
  return groups;
}

/** Snippets by UID for `rows` of the selected folder, which need their `bodyStructure`. */
export async function fetchRowSnippets(
  client: ImapFlow,
  rows: FetchMessageObject[],
): Promise<Map<number, string>> {
  const snippetsByUid = new Map(rows.map((row) => [row.uid, '']));
  for (const { contentType, maxLength } of SNIPPET_SOURCES) {
    const pendingRows = rows.filter((row) => snippetsByUid.get(row.uid) === '');
    for (const [section, partsByUid] of groupPartsBySection(pendingRows, contentType)) {
      const query = { bodyParts: [{ key: section, maxLength }] };
      for (const { uid, bodyParts } of await fetchRows(client, [...partsByUid.keys()], query)) {
        const content = bodyParts?.get(section);
        const node = partsByUid.get(uid)?.node;
        if (!content || !node) continue;
        const encodings = { transferEncoding: node.encoding, charset: node.parameters?.charset };
        snippetsByUid.set(uid, createSnippet({ content, contentType, ...encodings }));
      }
    }
  }
  return snippetsByUid;
}

export async function fetchPreviews(
  client: ImapFlow,
  providerIds: string[],
): Promise<Map<string, MessagePreview>> {
  const previewsById = new Map<string, MessagePreview>();
  for (const group of groupByFolder(providerIds)) {
    if (!isFolderSelected(client, group) && !(await selectKnownFolder(client, group))) continue;
    const rows = await fetchRows(client, group.uids, {
      bodyStructure: true,
      headers: KIND_HEADER_FIELDS,
    });
    const snippetsByUid = await fetchRowSnippets(client, rows);
    for (const { uid, bodyStructure, headers } of rows) {
      previewsById.set(formatProviderId(group, uid), {
        snippet: snippetsByUid.get(uid) ?? '',
        hasAttachments: hasAttachments(bodyStructure),
        kind: parseMessageKind(headers || Buffer.alloc(0)),
      });
    }
  }
  return previewsById;
}
