import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} />
      <Column grows>
        <Text variant="detail" color="inkSoft">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
