import { Tiktoken } from 'js-tiktoken/lite';
import ranks from 'js-tiktoken/ranks/cl100k_base';

/** Byte-pair encoding is quadratic in the length of a word, so longer runs are counted in pieces. */
const PIECE = / ?(?:[!-~]{1,32}|\S{1,10})|\s{1,16}/gu;
const MAX_CACHED_PIECE_COUNT = 50_000;

const tokenCountByPiece = new Map<string, number>();
let encoder: Tiktoken | undefined;

export interface FittedTexts {
  texts: string[];
  tokenCounts: number[];
  isTruncated: boolean;
}

export function loadEncoder(): Tiktoken {
  return (encoder ??= new Tiktoken(ranks));
}

/** Cached, because words repeat and each tool's estimate counts the same mail again. */
function countPieceTokens(piece: string): number {
  const cachedCount = tokenCountByPiece.get(piece);
  if (cachedCount !== undefined) return cachedCount;
  // The empty lists make special tokens such as <|endoftext|> count as ordinary text.
  const tokenCount = loadEncoder().encode(piece, [], []).length;
  if (tokenCountByPiece.size >= MAX_CACHED_PIECE_COUNT) tokenCountByPiece.clear();
  // A copy, since V8 would keep the whole mail alive for a substring of it.
  tokenCountByPiece.set(structuredClone(piece), tokenCount);
  return tokenCount;
}

function truncateToTokens(text: string, maxTokens: number) {
  let tokenCount = 0;
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const nextCount = tokenCount + countPieceTokens(piece);
    if (nextCount > maxTokens) return { text: text.slice(0, index), tokenCount };
    tokenCount = nextCount;
  }
  return { text, tokenCount };
}

/**
 * Cuts `texts` to `maxTokens` in all. Short texts stay whole, and long ones share the rest
 * equally. The work is bounded by `maxTokens`, whatever the length of the input.
 */
export function fitTokenBudget(texts: string[], maxTokens: number): FittedTexts {
  const fitted: FittedTexts = { texts: [], tokenCounts: [], isTruncated: false };
  const shortestFirst = [...texts.entries()].sort(
    ([, first], [, second]) => first.length - second.length,
  );
  let remainingTokens = maxTokens;
  shortestFirst.forEach(([index, fullText], rank) => {
    const { text, tokenCount } = truncateToTokens(
      fullText,
      remainingTokens / (texts.length - rank),
    );
    remainingTokens -= tokenCount;
    fitted.texts[index] = text;
    fitted.tokenCounts[index] = tokenCount;
    fitted.isTruncated ||= text.length < fullText.length;
  });
  return fitted;
}
