import { SMELL_TYPES, type SmellType } from '@waft/core';
import { useWindowDimensions, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { SMELL_TYPE_CONTENT } from '@/content/smellTypes';
import { useTheme } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/mergeClasses';

/** Window widths, at the default text size, that fit "Chemical" in one column. */
const FOUR_COLUMN_MIN_WIDTH = 320;
const THREE_COLUMN_MIN_WIDTH = 240;

function getTileWidthClass(scaledWidth: number): string {
  if (scaledWidth >= FOUR_COLUMN_MIN_WIDTH) return 'w-1/4';
  return scaledWidth >= THREE_COLUMN_MIN_WIDTH ? 'w-[33.3%]' : 'w-1/2';
}

interface SmellTypeFieldProps {
  smellType: SmellType | null;
  onChange: (smellType: SmellType) => void;
}

export function SmellTypeField({ smellType, onChange }: SmellTypeFieldProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label="Smell type" className="-m-[3px] flex-row flex-wrap">
        {SMELL_TYPES.map((option) => {
          const { label, glyph, hint } = SMELL_TYPE_CONTENT[option];
          const isSelected = option === smellType;
          return (
            <SpringPressable
              key={option}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={hint}
              containerClassName={mergeClasses('p-[3px]', getTileWidthClass(width / fontScale))}
              className={mergeClasses(
                'items-center gap-0.5 rounded-tile border-2 py-1.5',
                isSelected ? 'border-accent bg-successTint' : 'border-surface bg-surface',
              )}
              onPress={() => onChange(option)}
            >
              <Glyph
                name={glyph}
                size={24}
                color={isSelected ? colors.success : colors.secondary}
              />
              <Text size="sm" weight="semibold" color={isSelected ? 'success' : 'primary'}>
                {label}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
      <Text size="sm" color="secondary" className="text-center">
        {smellType ? SMELL_TYPE_CONTENT[smellType].hint : 'Pick the closest match.'}
      </Text>
    </View>
  );
}
