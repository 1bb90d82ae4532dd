import { EMOJI_PALETTE, MAX_EMOJI_COUNT, type Emoji, type SmellType } from '@waft/core';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { DEFAULT_SUGGESTED_EMOJIS, SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { mergeClasses } from '@/utils/mergeClasses';
import { toggleValue } from '@/utils/toggleValue';

const SEVEN_COLUMN_MIN_WIDTH = 360;
const CELL_CLASSES =
  'h-11 w-11 items-center justify-center rounded-full border-2 border-surface bg-surface';

interface EmojiFieldProps {
  smellType: SmellType | null;
  emojis: Emoji[];
  onChange: (emojis: Emoji[]) => void;
}

/** Returns the suggestions for `smellType`, after any selected emojis that they do not include. */
function getCollapsedOptions(
  smellType: SmellType | null,
  selectedEmojis: Emoji[],
  optionCount: number,
): Emoji[] {
  const typeEmojis = smellType ? SMELL_TYPE_CONTENT[smellType].suggestedEmojis : [];
  const suggestions = [...new Set([...typeEmojis, ...DEFAULT_SUGGESTED_EMOJIS])];
  const options = [...new Set([...selectedEmojis, ...suggestions])].slice(0, optionCount);
  return options.sort((first, second) => suggestions.indexOf(first) - suggestions.indexOf(second));
}

export function EmojiField({ smellType, emojis, onChange }: EmojiFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSevenColumns = useWindowDimensions().width >= SEVEN_COLUMN_MIN_WIDTH;
  const columnClasses = mergeClasses(
    'items-center py-1',
    hasSevenColumns ? 'w-[14.28%]' : 'w-[16.66%]',
  );
  const options = isExpanded
    ? EMOJI_PALETTE
    : getCollapsedOptions(smellType, emojis, hasSevenColumns ? 6 : 5);

  return (
    <View>
      <SectionTitle title={`Emojis · ${emojis.length} of ${MAX_EMOJI_COUNT}`} />
      <View className="-mx-1 flex-row flex-wrap">
        {options.map((emoji) => {
          const isSelected = emojis.includes(emoji);
          const isDisabled = !isSelected && emojis.length >= MAX_EMOJI_COUNT;
          return (
            <SpringPressable
              key={emoji}
              role="checkbox"
              aria-label={emoji}
              aria-checked={isSelected}
              disabled={isDisabled}
              containerClassName={columnClasses}
              className={mergeClasses(
                CELL_CLASSES,
                isSelected && 'border-accent bg-successTint',
                isDisabled && 'opacity-40',
              )}
              onPress={() => onChange(toggleValue(emojis, emoji))}
            >
              <Text className="text-[22px] leading-[28px]" allowFontScaling={false}>
                {emoji}
              </Text>
            </SpringPressable>
          );
        })}
        {!isExpanded && (
          <SpringPressable
            aria-label="More emojis"
            containerClassName={columnClasses}
            className={CELL_CLASSES}
            onPress={() => setIsExpanded(true)}
          >
            <Icon name="ellipsis-horizontal" />
          </SpringPressable>
        )}
      </View>
    </View>
  );
}
