import type { ImapFlow } from 'imapflow';
import type { FetchedMessage } from '../mail-provider';
import { getHeaderSection, type BodyPart } from '../parts/body-structure';
import { buildReducedSource, planReducedSource } from '../parts/reduced-source';
import { fetchRow } from './fetch-rows';
import { parseProviderId, type MessageLocation } from './message-ids';
import { splitSourcePrefix } from './source-sections';

/** Covers all of most messages, and the text of nearly all that have large attachments. */
const SOURCE_PREFIX_BYTES = 256 * 1024;

/** The message's header and the `parts`, by section. Only what `sourcePrefix` lacks is fetched. */
async function loadSections(
  client: ImapFlow,
  location: MessageLocation,
  parts: BodyPart[],
  sourcePrefix: Buffer,
): Promise<Map<string, Buffer> | null> {
  const prefixSections = await splitSourcePrefix(sourcePrefix);
  const sectionNames = new Set(['header']);
  for (const { section, node } of parts) {
    sectionNames.add(getHeaderSection(node.part)).add(section);
    // In a malformed message the server can find other part boundaries than the splitter.
    if (prefixSections.get(section)?.length !== node.size) {
      prefixSections.delete(getHeaderSection(node.part));
      prefixSections.delete(section);
    }
  }

  const sections = new Map([...prefixSections].filter(([name]) => sectionNames.has(name)));
  const missingNames = [...sectionNames].filter((name) => !sections.has(name));
  if (missingNames.length === 0) return sections;

  const row = await fetchRow(client, location, { bodyParts: missingNames });
  if (!row) return null;
  for (const name of missingNames) {
    const content = name === 'header' ? row.headers : row.bodyParts?.get(name);
    if (content) sections.set(name, content);
  }
  return sections;
}

export async function fetchMessage(
  client: ImapFlow,
  providerId: string,
): Promise<FetchedMessage | null> {
  const location = parseProviderId(providerId);
  const query = { bodyStructure: true, source: { maxLength: SOURCE_PREFIX_BYTES } };
  const { source, bodyStructure } = (await fetchRow(client, location, query)) ?? {};
  if (!source) return null;
  // RFC822.SIZE is wrong on several servers, so the answer's length shows whether it is complete.
  if (source.length < SOURCE_PREFIX_BYTES || !bodyStructure) {
    return { source, detachedAttachments: [] };
  }

  const { displayedParts, detachedAttachments } = planReducedSource(bodyStructure);
  const sections = await loadSections(client, location, displayedParts, source);
  if (!sections) return null;
  return { source: buildReducedSource(bodyStructure, sections), detachedAttachments };
}
