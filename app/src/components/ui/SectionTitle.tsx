import { mergeClasses } from '@/utils/mergeClasses';
import { Text } from './Text';

export function SectionTitle({ title, className }: { title: string; className?: string }) {
  return (
    <Text
      role="heading"
      size="xs"
      weight="semibold"
      color="secondary"
      className={mergeClasses('uppercase tracking-[0.8px]', className)}
    >
      {title}
    </Text>
  );
}
