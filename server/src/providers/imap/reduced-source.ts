import { Headers } from '@zone-eu/mailsplit';
import type { MessageStructureObject } from 'imapflow';
import { randomUUID } from 'node:crypto';
import { getContentSection, getHeaderSection, isMultipart } from './body-structure';

const EMPTY_HEADER_BLOCK = Buffer.from('\r\n');

function replaceContentFields(headerBlock: Buffer, contentType: string): Buffer {
  const headers = new Headers(headerBlock);
  headers.remove('Content-Disposition');
  headers.remove('Content-Transfer-Encoding');
  headers.update('Content-Type', contentType);
  return headers.build();
}

/** No chunks where `sections` holds no content of the node. */
function buildEntity(node: MessageStructureObject, sections: Map<string, Buffer>): Buffer[] {
  const headerBlock = sections.get(getHeaderSection(node.part));
  if (!isMultipart(node)) {
    const content = sections.get(getContentSection(node.part));
    return content ? [headerBlock ?? EMPTY_HEADER_BLOCK, content] : [];
  }

  const boundary = randomUUID();
  const childChunks = (node.childNodes ?? [])
    .map((child) => buildEntity(child, sections))
    .filter((chunks) => chunks.length > 0)
    .flatMap((chunks) => [Buffer.from(`\r\n--${boundary}\r\n`), ...chunks]);
  if (childChunks.length === 0) return [];

  const contentType = `${node.type}; boundary="${boundary}"`;
  return [
    headerBlock
      ? replaceContentFields(headerBlock, contentType)
      : Buffer.from(`Content-Type: ${contentType}\r\n\r\n`),
    ...childChunks,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ];
}

/** Builds a message with the nesting of `structure` and only the parts that `sections` holds. */
export function buildReducedSource(
  structure: MessageStructureObject,
  sections: Map<string, Buffer>,
): Buffer {
  const chunks = buildEntity(structure, sections);
  if (chunks.length > 0) return Buffer.concat(chunks);
  return replaceContentFields(sections.get('header') ?? EMPTY_HEADER_BLOCK, 'text/plain');
}
