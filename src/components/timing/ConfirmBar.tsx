import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme';
import { Button, Column, JobProgress, Text } from '../ui';

interface ConfirmBarProps {
  label: string;
  note?: string;
  /** What to look at first. It takes the note's place. */
  problem?: string;
  isDisabled: boolean;
  isSaving: boolean;
  /** It makes progress only while many sessions are timed again. */
  saving: { progress: number | null; cancel(): void };
  onConfirm(): void;
}

/** The main action, in reach however far the page above it has scrolled. */
export function ConfirmBar(props: ConfirmBarProps): ReactElement {
  const { label, note, problem, isDisabled, isSaving, saving, onConfirm } = props;
  const { importing } = useStrings();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + space.tight;

  return (
    <Column style={[styles.bar, { borderColor: colors.hairline, paddingBottom }]}>
      {problem || note ? (
        <Text
          variant="detail"
          color={problem ? 'caution' : 'inkSoft'}
          numberOfLines={2}
          aria-live="polite"
          isCentred
        >
          {problem ?? note}
        </Text>
      ) : null}
      {saving.progress ? (
        <JobProgress
          label={importing.line.retiming}
          fraction={saving.progress}
          onCancel={saving.cancel}
        />
      ) : (
        <Button label={label} isDisabled={isDisabled} isBusy={isSaving} onPress={onConfirm} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.base, paddingTop: space.tight, borderTopWidth: 1 },
});
