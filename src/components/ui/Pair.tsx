import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stacks';

/** Two things side by side, each in half of the width. */
export function Pair({
  children: [left, right],
}: {
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <Row gap="base" align="flex-start">
      <Column grows>{left}</Column>
      <Column grows>{right}</Column>
    </Row>
  );
}
