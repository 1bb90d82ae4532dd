import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { InfoSection } from '@/content/InfoSection';
import { useLinking } from '@/hooks/useLinking';

/** `children` follow the last section. */
export function InfoSectionList({
  sections,
  children,
}: PropsWithChildren<{ sections: InfoSection[] }>) {
  const { openLink } = useLinking();
  return (
    <View className="gap-3">
      {sections.map(({ icon, title, body, link }) => (
        <Card key={title} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text role="heading" weight="semibold" className="flex-1">
              {title}
            </Text>
          </View>
          <Text color="secondary">{body}</Text>
          {link && (
            <View className="-my-2.5 items-start">
              <TextButton
                icon="open-outline"
                label={link.label}
                onPress={() => openLink(link.url)}
              />
            </View>
          )}
        </Card>
      ))}
      {children}
    </View>
  );
}
