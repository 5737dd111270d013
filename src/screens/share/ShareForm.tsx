import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormText } from '../../components/forms';
import { Button, Column, Row, RowGroup, SwitchRow, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useLinkActions } from '../../hooks/share/useShare';
import { useShareForm } from '../../hooks/share/useShareForm';
import type { ShareSettings } from '../../services/account/share';
import { space } from '../../theme';

function PublicLink({ url }: { url: string }): ReactElement {
  const { share } = useStrings();
  const { isCopied, copy, send } = useLinkActions(url);
  return (
    <Column gap="base" style={styles.link}>
      <Text selectable variant="figureSmall" color="brandInk">
        {url}
      </Text>
      <Row wraps>
        <Button
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? share.copied : share.copy}
          onPress={copy}
          style={styles.action}
        />
        <Button icon="share-outline" label={share.send} onPress={send} style={styles.action} />
      </Row>
    </Column>
  );
}

export function ShareForm({ saved }: { saved: ShareSettings }): ReactElement {
  const { share, common } = useStrings();
  const { control, slug, hasEdits, isSaving, save, setPublic } = useShareForm(saved);
  const whoSeesIt = saved.isPublic ? share.isOn : share.isOff;
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label={share.displayName}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="slug"
        label={share.slug}
        placeholder={share.slugPlaceholder}
        hint={slug ? share.slugBecomes(slug) : share.slugHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {hasEdits && <Button label={common.save} isBusy={isSaving} onPress={save} />}
      <RowGroup>
        <SwitchRow
          icon={saved.isPublic ? 'globe-outline' : 'lock-closed-outline'}
          title={share.isPublic}
          detail={isSaving ? share.saving : whoSeesIt}
          isOn={saved.isPublic}
          onChange={setPublic}
        />
        {saved.isPublic && saved.url !== null && <PublicLink url={saved.url} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  link: { padding: space.base },
  action: { flexGrow: 1 },
});
