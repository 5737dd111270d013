import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'brandInk', icon: 'information-circle' },
  success: { color: 'faster', icon: 'checkmark-circle' },
  caution: { color: 'caution', icon: 'warning' },
  error: { color: 'slower', icon: 'alert-circle' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  /** Its buttons. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, icon } = TONES[tone];
  useAnnouncement(title);

  return (
    <Card style={{ borderColor: colors[color] }}>
      <Row accessible role="alert" aria-live="polite" align="flex-start">
        <Icon name={icon} color={color} />
        <Column gap="hair" grows>
          <Text variant="strong">{title}</Text>
          {message ? (
            <Text variant="detail" color="inkSoft">
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
