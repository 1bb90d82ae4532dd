import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

type PressableRowProps = RowProps &
  Pick<SpringPressableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'onPress'>;

const CHEVRON = <Icon name="chevron-forward" size={18} color="secondary" />;

export function PressableRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing = CHEVRON,
  ...props
}: PressableRowProps) {
  return (
    <SpringPressable aria-label={subtitle ? `${title}, ${subtitle}` : title} {...props}>
      <Row
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        leading={leading}
        trailing={trailing}
      />
    </SpringPressable>
  );
}
