import { MAX_NOTE_LENGTH } from '@waft/core';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Row } from '@/components/ui/Row';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { getNoteLength, isNoteTooLong } from '@/utils/reportDraft';

const ROW_PROPS = { leading: <Icon name="lock-closed-outline" />, subtitle: 'Stays on this phone' };

interface NoteFieldProps {
  note: string;
  isEditable: boolean;
  onChange: (note: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** The input has no `maxLength`, which would cut pasted text without a message. */
export function NoteField({ note, isEditable, onChange, onFocusChange }: NoteFieldProps) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <PressableRow
        {...ROW_PROPS}
        title="Add a private note"
        trailing={<Icon name="add" color="secondary" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View className="gap-1 pb-2">
      <Row {...ROW_PROPS} title="Private note" />
      <TextInput
        aria-label="Private note"
        autoFocus
        multiline
        editable={isEditable}
        textAlignVertical="top"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder="Anything you want to remember"
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        className="max-h-32 min-h-20 rounded-tile bg-inset p-3 font-normal text-base text-primary"
        value={note}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      <Text size="xs" color={isNoteTooLong(note) ? 'error' : 'secondary'} className="text-right">
        {isNoteTooLong(note) && 'Too long · '}
        {getNoteLength(note)} / {MAX_NOTE_LENGTH}
      </Text>
    </View>
  );
}
