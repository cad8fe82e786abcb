import type { Attachment } from '@letterdone/core';
import { Headers } from '@zone-eu/mailsplit';
import { randomUUID } from 'node:crypto';
import {
  describeAttachment,
  getContentSection,
  getHeaderSection,
  isMultipart,
  listBodyParts,
  type BodyPart,
  type PartNode,
} from './body-structure';

const EMPTY_HEADER_BLOCK = Buffer.from('\r\n');

/** Text and inline images beyond this total are offered as attachments. */
const MAX_DISPLAYED_BYTES = 12 * 1024 * 1024;
const MAX_DISPLAYED_PART_COUNT = 100;

function selectDisplayedParts(parts: BodyPart[]): BodyPart[] {
  const candidates = [
    ...parts.filter((part) => part.role === 'text'),
    ...parts.filter((part) => part.role === 'inlineImage'),
  ];
  const displayedParts: BodyPart[] = [];
  let remainingBytes = MAX_DISPLAYED_BYTES;
  for (const part of candidates.slice(0, MAX_DISPLAYED_PART_COUNT)) {
    const { size = 0 } = part.node;
    if (size > remainingBytes) continue;
    displayedParts.push(part);
    remainingBytes -= size;
  }
  return displayedParts;
}

/** Splits a large message into the parts that are shown and those that are only offered. */
export function planReducedSource(structure: PartNode): {
  displayedParts: BodyPart[];
  detachedAttachments: Attachment[];
} {
  const parts = listBodyParts(structure).filter((part) => part.role !== 'alternativeBody');
  const displayedParts = selectDisplayedParts(parts);
  const detachedParts = parts.filter((part) => !displayedParts.includes(part));
  return { displayedParts, detachedAttachments: detachedParts.map(describeAttachment) };
}

function replaceContentFields(headerBlock: Buffer, contentType: string): Buffer {
  const headers = new Headers(headerBlock);
  headers.remove('Content-Disposition');
  headers.remove('Content-Transfer-Encoding');
  headers.update('Content-Type', contentType);
  return headers.build();
}

/** No chunks where `sections` holds no content of the node. */
function buildEntity(node: PartNode, sections: Map<string, Buffer>): Buffer[] {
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
export function buildReducedSource(structure: PartNode, sections: Map<string, Buffer>): Buffer {
  const chunks = buildEntity(structure, sections);
  if (chunks.length > 0) return Buffer.concat(chunks);
  return replaceContentFields(sections.get('header') ?? EMPTY_HEADER_BLOCK, 'text/plain');
}
