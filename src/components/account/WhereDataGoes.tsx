import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Column, Icon, Row, Text } from '../ui';

const PLACES = [
  { place: 'phone', icon: 'phone-portrait-outline' },
  { place: 'account', icon: 'cloud-done-outline' },
  { place: 'shared', icon: 'globe-outline' },
] as const;

export function WhereDataGoes(): ReactElement {
  const { data } = useStrings().account;
  return (
    <Column gap="base">
      {PLACES.map(({ place, icon }) => (
        <Row key={place} accessible gap="base">
          <Icon name={icon} size={24} color="brandInk" />
          <Column gap="none" grows>
            <Text variant="strong">{data[place].title}</Text>
            <Text variant="detail" color="inkSoft">
              {data[place].detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
