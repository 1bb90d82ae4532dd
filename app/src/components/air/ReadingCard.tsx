import type { AirQuality, Wind } from '@waft/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { isStale } from '@/utils/formatConditions';
import { formatAge } from '@/utils/formatTime';

interface ReadingCardProps {
  title: string;
  /** Its age is shown beside the title. */
  reading?: Wind | AirQuality | null;
}

function ReadingAge({ reading }: { reading: Wind | AirQuality }) {
  const nowMs = useNow();
  const age = formatAge(reading.observedAt, nowMs);
  if (isStale(reading, nowMs)) return <Pill tone="warning" label={`Stale · ${age}`} />;
  return (
    <Text size="sm" color="secondary">
      {age}
    </Text>
  );
}

export function ReadingCard({ title, reading, children }: PropsWithChildren<ReadingCardProps>) {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <SectionTitle title={title} />
        {reading && <ReadingAge reading={reading} />}
      </View>
      {children}
    </Card>
  );
}
