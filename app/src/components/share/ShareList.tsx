import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

interface ShareListProps<Item> {
  title: string;
  items: Item[];
  maxRowCount: number;
  emptyMessage?: string;
  getRow: (item: Item) => { icon: ReactNode; label: string; accessory?: ReactNode; detail: string };
}

export function ShareList<Item extends { id: string }>({
  title,
  items,
  maxRowCount,
  emptyMessage,
  getRow,
}: ShareListProps<Item>) {
  const omittedCount = items.length - maxRowCount;
  return (
    <View className="gap-1.5">
      <SectionTitle title={title} />
      {items.slice(0, maxRowCount).map((item) => {
        const { icon, label, accessory, detail } = getRow(item);
        return (
          <View key={item.id} accessible role="listitem" className="flex-row items-center gap-2">
            {icon}
            <Text size="sm" numberOfLines={1} className="shrink">
              {label}
            </Text>
            {accessory}
            <Text size="sm" color="secondary" className="ml-auto shrink-0">
              {detail}
            </Text>
          </View>
        );
      })}
      {(omittedCount > 0 || items.length === 0) && (
        <Text size="sm" color="secondary">
          {items.length === 0 ? emptyMessage : `and ${omittedCount} more`}
        </Text>
      )}
    </View>
  );
}
