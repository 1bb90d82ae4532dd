import { removeCountrySuffix } from '@waft/core';
import { splitWords } from './matchKey';

const STOP_WORD_PATTERN = /^(?:downtown|near) |\bzip(?: ?code)?(?= \d)/g;
/** A complete ZIP code may be anywhere in the text, but an incomplete one must end it. */
const ZIP_PATTERN = /\b(\d{5})(?: \d{1,4}|\d{4})?\b|\b(\d{1,4})(?: \d{4})?$/;

export interface PlaceQuery {
  /** The normalized words that name a town or a state. */
  words: string[];
  /** From one to five digits, without the +4 extension. */
  zipDigits: string | undefined;
}

export function parsePlaceQuery(query: string): PlaceQuery {
  const text = removeCountrySuffix(splitWords(query).join(' ')).replace(STOP_WORD_PATTERN, '');
  const zipMatch = ZIP_PATTERN.exec(text);
  return {
    words: splitWords(removeCountrySuffix(text.replace(ZIP_PATTERN, ''))),
    zipDigits: zipMatch?.[1] ?? zipMatch?.[2],
  };
}
