import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Tappable } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { space } from '../../theme';
import { SyncSheet } from './SyncSheet';

const LOOKS = {
  synced: { icon: 'cloud-done-outline', color: 'inkSoft' },
  syncing: { icon: 'sync-outline', color: 'inkSoft' },
  pending: { icon: 'cloud-upload-outline', color: 'caution' },
  error: { icon: 'alert-circle-outline', color: 'slower' },
} as const;

export function SyncBadge(): ReactElement {
  const { sync } = useStrings();
  const { status, unsentCount } = useSyncStatus();
  const [isOpen, setIsOpen] = useState(false);
  const label = status === 'pending' ? sync.pending(unsentCount) : sync[status];

  return (
    <>
      <Tappable aria-label={label} onPress={() => setIsOpen(true)} style={styles.badge}>
        <Chip label={label} {...LOOKS[status]} />
      </Tappable>
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: space.tight },
});
