/** Returns `text` trimmed and on one line, without control, format or bidirectional characters. */
export function cleanText(text: string): string {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the comparison form of `text`: lower-case words without accents or punctuation. */
export function foldText(text: string): string {
  return (
    cleanText(text)
      .replace(/['‘’ʼ`´]/g, '')
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      // Joins initials, so that "B.P." folds to "bp".
      .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim()
  );
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** Formats as "1 confirmation" or "4 confirmations". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
