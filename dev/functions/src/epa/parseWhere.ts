export type Row = Record<string, string | number | null>;
type Predicate = (row: Row) => boolean;

const TOKEN_PATTERN = /'[^']*'|<>|\w+|\S/g;

function toLikePattern(pattern: string): RegExp {
  const escaped = pattern.replace(/[^\w%]/g, '\\$&');
  return new RegExp(`^${escaped.replaceAll('%', '.*').replaceAll('_', '.')}$`);
}

/**
 * Parses the SQL subset that the functions send: `=`, `<>`, `LIKE`, `IS NOT NULL`, `AND`, `OR` and
 * parentheses. Throws a `SyntaxError` for anything else, or for a name outside `fields`.
 */
export function parseWhere(where: string, fields: readonly string[]): Predicate {
  if (where === '1=1') return () => true;
  const tokens = Array.from(where.matchAll(TOKEN_PATTERN), ([token]) => token);

  function acceptTokens(...expectedTokens: string[]): boolean {
    const isMatch = expectedTokens.every((token, index) => tokens[index] === token);
    if (isMatch) tokens.splice(0, expectedTokens.length);
    return isMatch;
  }

  function parseString(): string {
    const text = /^'(.*)'$/.exec(tokens.shift() ?? '')?.[1];
    if (text === undefined) throw new SyntaxError('Expected a string literal in where.');
    return text;
  }

  function parseValueTest(): (value: string) => boolean {
    if (acceptTokens('IS', 'NOT', 'NULL')) return () => true;
    const operator = tokens.shift();
    const operand = parseString();
    if (operator === '=') return (value) => value === operand;
    if (operator === '<>') return (value) => value !== operand;
    if (operator !== 'LIKE') throw new SyntaxError(`Unknown operator in where: ${operator}.`);
    const pattern = toLikePattern(operand);
    return (value) => pattern.test(value);
  }

  function parseCondition(): Predicate {
    if (acceptTokens('(')) {
      const predicate = parseDisjunction();
      if (!acceptTokens(')')) throw new SyntaxError('Expected ")" in where.');
      return predicate;
    }
    const field = tokens.shift() ?? '';
    if (!fields.includes(field)) throw new SyntaxError(`Unknown field in where: ${field}.`);
    const testValue = parseValueTest();
    return (row) => {
      const value = row[field] ?? null;
      return value !== null && testValue(String(value));
    };
  }

  function parseConjunction(): Predicate {
    const operands = [parseCondition()];
    while (acceptTokens('AND')) operands.push(parseCondition());
    return (row) => operands.every((operand) => operand(row));
  }

  function parseDisjunction(): Predicate {
    const operands = [parseConjunction()];
    while (acceptTokens('OR')) operands.push(parseConjunction());
    return (row) => operands.some((operand) => operand(row));
  }

  const predicate = parseDisjunction();
  if (tokens.length > 0) throw new SyntaxError(`Unexpected token in where: ${tokens[0]}.`);
  return predicate;
}
