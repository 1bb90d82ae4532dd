import { toTitleCase } from '../../text/toTitleCase';

const PLACEHOLDER_PATTERN = /^(|unknown|unk|n\/?a|none|no address|not available|not in a city)$/i;
const TRAILING_STATE_AND_ZIP_PATTERN = /, ?([A-Z]{2})\.?(?: \d{5})?$/;

/** Some rows repeat the city, the state and the ZIP code in `street` or in `city`. */
function splitField(field: string, stateCode: string): string[] {
  const hasState = TRAILING_STATE_AND_ZIP_PATTERN.exec(field)?.[1] === stateCode;
  const text = hasState ? field.replace(TRAILING_STATE_AND_ZIP_PATTERN, '') : field;
  return toTitleCase(text).split(/, |,$/);
}

/** Returns "street, city, state" without the parts that are blank, a placeholder or repeated. */
export function formatAddress(street: string, city: string, stateCode: string): string {
  const parts = [...splitField(street, stateCode), ...splitField(city, stateCode), stateCode];
  return [...new Set(parts)].filter((part) => !PLACEHOLDER_PATTERN.test(part)).join(', ');
}
