import { MAX_QUERY_LENGTH } from '@waft/core';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { SEARCH_PLACEHOLDER } from '@/content/messages';
import { useTheme } from '@/hooks/useTheme';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View className="h-11 flex-1 flex-row items-center gap-2 rounded-full bg-inset pl-4">
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={SEARCH_PLACEHOLDER}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        placeholder={SEARCH_PLACEHOLDER}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        // No line height, which shifts the text of a single-line input on iOS.
        className="h-11 min-w-0 flex-1 p-0 font-normal text-[15px] text-primary"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {text !== '' && (
        <SpringPressable
          aria-label="Clear search"
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChangeText('')}
        >
          <Icon name="close-circle" color="secondary" />
        </SpringPressable>
      )}
    </View>
  );
}
