import { SMELL_TYPES } from '@waft/core';
import { copyToDraft, isDraftPleasant, isNoteTooLong, needsEmergencyAdvice } from './reportDraft';

test('coffee, baking and flowers default to pleasant', () => {
  expect(SMELL_TYPES.filter((smellType) => isDraftPleasant({ smellType, pleasant: null }))).toEqual(
    ['coffee', 'baking', 'flowers'],
  );
});

test('chemical, rotten, smoke and fuel need the emergency advice', () => {
  expect(SMELL_TYPES.filter((smellType) => needsEmergencyAdvice({ smellType }))).toEqual([
    'chemical',
    'rotten',
    'smoke',
    'fuel',
  ]);
});

test.each([true, false])('a copy of a coffee report keeps pleasant=%s', (pleasant) => {
  expect(isDraftPleasant(copyToDraft({ smellType: 'coffee', strength: 2, pleasant }))).toBe(
    pleasant,
  );
});

test('an emoji counts as one character of a note', () => {
  expect(isNoteTooLong('🤢'.repeat(280))).toBe(false);
});
