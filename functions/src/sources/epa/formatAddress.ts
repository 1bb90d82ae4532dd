import { toTitleCase } from '../../text/toTitleCase';

const PLACEHOLDER_PATTERN = /^(|unknown|unk|n\/?a|none|no address|not available|not in a city)$/i;

/** Returns "street, city, state" without the parts that are blank or a placeholder. */
export function formatAddress(street: string, city: string, stateCode: string): string {
  return [toTitleCase(street), toTitleCase(city), stateCode]
    .filter((part) => !PLACEHOLDER_PATTERN.test(part))
    .join(', ');
}
