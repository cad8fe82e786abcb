import { Splitter, type MimeNode, type SplitterChunk } from '@zone-eu/mailsplit';
import { getContentSection, getHeaderSection } from '../parts/body-structure';

function getPartNumber({ root, partNr }: Pick<MimeNode, 'root' | 'partNr'>): string | undefined {
  return root ? undefined : (partNr || []).filter((item) => item !== 'TEXT').join('.');
}

/**
 * Splits the start of a message into its IMAP sections, by section name. The section that the
 * end of `sourcePrefix` may have cut is left out.
 */
export async function splitSourcePrefix(sourcePrefix: Buffer): Promise<Map<string, Buffer>> {
  const chunksBySection = new Map<string, Buffer[]>();
  const splitter = new Splitter({ ignoreEmbedded: true });
  splitter.end(sourcePrefix);
  try {
    for await (const chunk of splitter as AsyncIterable<SplitterChunk>) {
      if (chunk.type === 'node') {
        chunksBySection.set(getHeaderSection(getPartNumber(chunk)), [chunk.getHeaders()]);
      } else if (chunk.type === 'body') {
        const section = getContentSection(getPartNumber(chunk.node));
        chunksBySection.set(section, [...(chunksBySection.get(section) ?? []), chunk.value]);
      }
    }
  } catch {
    // Past the splitter's limit of 1,000 parts, the caller fetches every section instead.
    return new Map();
  }
  const completeSections = [...chunksBySection].slice(0, -1);
  return new Map(completeSections.map(([section, chunks]) => [section, Buffer.concat(chunks)]));
}
