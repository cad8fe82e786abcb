/** An attribution has a date, an address or "wrote". Any other line that ends in a colon is content. */
function isAttributionLine(line: string): boolean {
  return /[:：]$/.test(line.trimEnd()) && /\d{4}|@|wrote/.test(line);
}

/** Separates the "> " lines that end a plain message, and removes one level of their markers. */
export function splitQuotation(text: string): { ownText: string; quotation: string } {
  const lines = text.trim().split(/\r?\n/);
  const lastOwnIndex = lines.findLastIndex((line) => line.trim() !== '' && !line.startsWith('>'));
  const isAttribution = isAttributionLine(lines[lastOwnIndex] ?? '');
  const startIndex = isAttribution ? lastOwnIndex : lastOwnIndex + 1;
  const hasQuotation = lastOwnIndex < lines.length - 1;
  if (!hasQuotation || startIndex === 0) return { ownText: text.trim(), quotation: '' };
  return {
    ownText: lines.slice(0, startIndex).join('\n').trim(),
    quotation: lines.slice(startIndex).join('\n').replace(/^> ?/gm, '').trim(),
  };
}
