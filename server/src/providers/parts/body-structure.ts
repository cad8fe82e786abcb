import type { Attachment } from '@letterdone/core';
import { ALTERNATIVE_BODY_TYPES } from '../../mime/attachment-metadata';

type PartRole = 'text' | 'inlineImage' | 'attachment' | 'alternativeBody';

/** A node of a message's MIME tree, in the shape of imapflow's BODYSTRUCTURE. */
export interface PartNode {
  /** The part number. The root has none. */
  part?: string;
  /** Lower case, like `encoding` and `disposition`. */
  type: string;
  parameters?: Record<string, string>;
  /** Content-ID. */
  id?: string;
  location?: string;
  encoding?: string;
  /** In `encoding`. */
  size?: number;
  disposition?: string;
  dispositionParameters?: Record<string, string>;
  childNodes?: PartNode[];
}

/** A leaf of the MIME tree. An attached message counts as one leaf. */
export interface BodyPart {
  /** The name of the part's content in `BODY[section]`, which is also its attachment id. */
  section: string;
  role: PartRole;
  node: PartNode;
}

const TEXT_TYPES = new Set(['text/plain', 'text/html', 'message/delivery-status']);
const SIGNATURE_TYPE_PATTERN = /^application\/(x-)?(pkcs7|pgp)-signature$/;

/** A full base64 line has 76 characters and a line break, and encodes 57 bytes. */
const BASE64_DECODED_RATIO = 57 / 78;

export function isMultipart(node: PartNode): boolean {
  return node.type.startsWith('multipart/');
}

export function getContentSection(partNumber: string | undefined): string {
  return partNumber ?? 'text';
}

export function getHeaderSection(partNumber: string | undefined): string {
  return partNumber ? `${partNumber}.mime` : 'header';
}

function getRole(node: PartNode, parentType: string | undefined): PartRole {
  const isInline = node.disposition !== 'attachment';
  if (ALTERNATIVE_BODY_TYPES.has(node.type)) return 'alternativeBody';
  if (TEXT_TYPES.has(node.type) && isInline) return 'text';
  const isReferableImage = node.type.startsWith('image/') && Boolean(node.id ?? node.location);
  if (isReferableImage && (isInline || parentType === 'multipart/related')) return 'inlineImage';
  return 'attachment';
}

function listLeaves(node: PartNode, parentType?: string): BodyPart[] {
  if (isMultipart(node)) {
    return (node.childNodes ?? []).flatMap((child) => listLeaves(child, node.type));
  }
  return [{ section: getContentSection(node.part), role: getRole(node, parentType), node }];
}

export function listBodyParts(structure: PartNode | undefined): BodyPart[] {
  const parts = structure ? listLeaves(structure) : [];
  if (parts.some(({ role, node }) => role === 'text' && node.type === 'text/html')) return parts;
  // Only HTML can show an image inline.
  return parts.map((part) =>
    part.role === 'inlineImage' ? { ...part, role: 'attachment' } : part,
  );
}

export function hasAttachments(structure: PartNode | undefined): boolean {
  return listBodyParts(structure).some(
    ({ role, node }) => role === 'attachment' && !SIGNATURE_TYPE_PATTERN.test(node.type),
  );
}

/** BODYSTRUCTURE has only the encoded size, so the size of a base64 part is an estimate. */
export function describeAttachment({ section, node }: BodyPart): Attachment {
  const ratio = node.encoding === 'base64' ? BASE64_DECODED_RATIO : 1;
  return {
    id: section,
    name: node.dispositionParameters?.filename ?? node.parameters?.name ?? '',
    size: Math.round((node.size ?? 0) * ratio),
    contentType: node.type,
  };
}
