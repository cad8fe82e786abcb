import { Tiktoken } from 'js-tiktoken/lite';
import ranks from 'js-tiktoken/ranks/cl100k_base';

/** Byte-pair encoding is quadratic in the length of a word, so longer runs are counted in pieces. */
const PIECE = / ?(?:[!-~]{1,32}|\S{1,10})|\s{1,16}/gu;

let encoder: Tiktoken | undefined;

export interface FittedTexts {
  texts: string[];
  tokenCounts: number[];
  isTruncated: boolean;
}

export function loadEncoder(): Tiktoken {
  return (encoder ??= new Tiktoken(ranks));
}

function createPieceCounter(): (piece: string) => number {
  const tokenCountByPiece = new Map<string, number>();
  return (piece) => {
    // The empty lists make special tokens such as <|endoftext|> count as ordinary text.
    const tokenCount = tokenCountByPiece.get(piece) ?? loadEncoder().encode(piece, [], []).length;
    tokenCountByPiece.set(piece, tokenCount);
    return tokenCount;
  };
}

function truncateToTokens(text: string, maxTokens: number) {
  const countPieceTokens = createPieceCounter();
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
