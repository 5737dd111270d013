import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface StepButtonProps<Value> {
  icon: IconName;
  label: string;
  /** Undefined at the end of the range, which dims the button. */
  to: Value | undefined;
  onStep(value: Value): void;
}

export function StepButton<Value>({
  icon,
  label,
  to,
  onStep,
}: StepButtonProps<Value>): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={to === undefined}
      onPress={() => to !== undefined && onStep(to)}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={to === undefined ? 'inkSoft' : 'brandInk'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
