function decodeSequence(sequence: string): string {
  try {
    return decodeURIComponent(sequence);
  }
  catch {
    // The sequence is not valid UTF-8, but its ASCII escapes still count.
    return sequence.replace(/%[0-7][\da-f]/gi, decodeURIComponent);
  }
}

/** Decodes every level of percent-encoding in `text`, and keeps malformed escapes as they are. */
export function decodePercentEscapes(text: string): string {
  const decodedText = text.replace(/(?:%[\da-f]{2})+/gi, decodeSequence);
  return decodedText === text ? text : decodePercentEscapes(decodedText);
}
