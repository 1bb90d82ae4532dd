import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

/** A card of rows with a divider between each two. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} className="pb-2 pt-4" />}
      <Card className="py-0">
        {Children.map(children, (row, rowIndex) => (
          <View className={rowIndex > 0 ? 'border-t border-border py-0.5' : 'py-0.5'}>{row}</View>
        ))}
      </Card>
    </View>
  );
}
