import { MINUTE_MS } from '@waft/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableRow } from '@/components/ui/PressableRow';
import { StepSlider } from '@/components/ui/StepSlider';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatClockTime, formatMinutesAgo } from '@/utils/formatTime';
import { MAX_MINUTES_AGO, TIME_STEP_MINUTES } from '@/utils/reportDraft';

export function TimeField({
  minutesAgo,
  onChange,
}: {
  minutesAgo: number;
  onChange: (minutesAgo: number) => void;
}) {
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueText = formatMinutesAgo(minutesAgo);

  return (
    <>
      <PressableRow
        aria-expanded={isExpanded}
        leading={<Icon name="time-outline" />}
        title={valueText}
        subtitle={
          minutesAgo === 0
            ? 'Up to 24 h back'
            : formatClockTime(nowMs - minutesAgo * MINUTE_MS, nowMs)
        }
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="-mx-1.5 flex-row">
          <IconButton
            variant="subtle"
            icon="remove"
            label={`${TIME_STEP_MINUTES} minutes earlier`}
            onPress={() => onChange(Math.min(minutesAgo + TIME_STEP_MINUTES, MAX_MINUTES_AGO))}
          />
          <View className="flex-1">
            {/* The track is a timeline that ends at the present. */}
            <StepSlider
              label="When you smelled it"
              value={MAX_MINUTES_AGO - minutesAgo}
              valueText={valueText}
              minimumValue={0}
              maximumValue={MAX_MINUTES_AGO}
              step={TIME_STEP_MINUTES}
              onChange={(value) => onChange(MAX_MINUTES_AGO - value)}
            />
            <View aria-hidden className="-mt-2 flex-row justify-between pb-1">
              <Text size="xs" color="secondary">
                24 h ago
              </Text>
              <Text size="xs" color="secondary">
                Now
              </Text>
            </View>
          </View>
          <IconButton
            variant="subtle"
            icon="add"
            label={`${TIME_STEP_MINUTES} minutes later`}
            onPress={() => onChange(Math.max(minutesAgo - TIME_STEP_MINUTES, 0))}
          />
        </View>
      )}
    </>
  );
}
