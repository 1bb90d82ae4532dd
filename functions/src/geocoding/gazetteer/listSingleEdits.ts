const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** No town name is longer, and the number of edits grows with the length. */
const MAX_KEY_LENGTH = 40;

/** Returns the result of each deletion, transposition, substitution and insertion of a letter. */
export function listSingleEdits(key: string): string[] {
  if (key.length > MAX_KEY_LENGTH) return [];

  const edits: string[] = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}
