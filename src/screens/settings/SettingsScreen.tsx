import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ListRow, Loaded, RowGroup, Screen, Section } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useEraseOldLogbook } from '../../hooks/account/useEraseOldLogbook';
import { useLeaving } from '../../hooks/account/useLeaving';
import { useDriverSettings } from '../../hooks/settings/useSettings';
import { DrivingOptions } from './DrivingOptions';
import { DisplaySection, UnitsSection } from './PreferenceSections';

function AccountRows({ displayName }: { displayName: string }): ReactElement {
  const { settings } = useStrings();
  const { driver } = useAccount();
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        icon="person-circle-outline"
        title={displayName || settings.unnamedDriver}
        detail={driver?.user.email}
      />
      <ListRow
        icon="globe-outline"
        title={settings.publicPage}
        detail={settings.publicPageDetail}
        onPress={() => router.push('/share')}
      />
    </RowGroup>
  );
}

function DataSection(): ReactElement {
  const { settings, account, history } = useStrings();
  const { hasOldLogbook } = useAccount();
  const offerToEraseOldLogbook = useEraseOldLogbook();
  const router = useRouter();
  return (
    <Section title={settings.yourData}>
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={settings.exportAll}
          detail={settings.exportAllDetail}
          onPress={() => router.push('/backup')}
        />
        <ListRow
          icon="grid-outline"
          title={history.title}
          detail={settings.importHistoryDetail}
          onPress={() => router.push('/import-history')}
        />
        {hasOldLogbook && (
          <ListRow
            icon="trash-outline"
            title={account.eraseOld}
            detail={account.eraseOldDetail}
            onPress={offerToEraseOldLogbook}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { settings, account } = useStrings();
  const { query, change } = useDriverSettings();
  const { signOut, deleteAccount, isDeleting } = useLeaving();
  const router = useRouter();

  return (
    <Loaded query={query}>
      {(driver) => (
        <Screen>
          <AccountRows displayName={driver.displayName} />
          <UnitsSection driver={driver} onChange={change} />
          <DisplaySection />
          <Section title={settings.recording}>
            <DrivingOptions />
          </Section>
          <DataSection />
          <RowGroup>
            <ListRow
              icon="information-circle-outline"
              title={settings.about}
              onPress={() => router.push('/about')}
            />
          </RowGroup>
          <Button
            variant="secondary"
            icon="log-out-outline"
            label={account.signOut}
            isDisabled={isDeleting}
            onPress={signOut}
          />
          <Button
            variant="danger"
            icon="trash-outline"
            label={account.deleteAccount}
            isBusy={isDeleting}
            onPress={deleteAccount}
          />
        </Screen>
      )}
    </Loaded>
  );
}
