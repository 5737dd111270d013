import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { FormText } from '../../components/forms';
import { CarCorners } from '../../components/setups/CarCorners';
import { Button, Column, IconButton, Pair, Row, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { LIMITS } from '../../domain/limits';
import { formatChange } from '../../domain/setups/figures';
import type { Axle, Corner } from '../../domain/setups/sheet';
import { parseDecimal } from '../../domain/text/parseDecimal';
import type { SheetEditor } from '../../hooks/setups/useSheetEditor';
import { fontFamily, space } from '../../theme';

// The iPhone's number pads have no minus key. Android's has one only as `numeric`.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Bound = Pick<SheetEditor['form'], 'control'>;

function TireInputs({ control, corner }: Bound & { corner: Corner }): ReactElement {
  const { setups, common } = useStrings();
  const [cold, hot] = useWatch({ control, name: [`cold.${corner}`, `hot.${corner}`] });
  const rise = formatChange(parseDecimal(cold), parseDecimal(hot));

  return (
    <Column gap="hair">
      <Text variant="strong">{setups.places[corner]}</Text>
      {(['cold', 'hot'] as const).map((when) => (
        <FormText
          key={when}
          control={control}
          name={`${when}.${corner}`}
          label={setups.settings[when]}
          aria-label={setups.field(setups.places[corner], setups.settings[when])}
          keyboardType="decimal-pad"
          selectTextOnFocus
          style={styles.figure}
        />
      ))}
      <Text variant="label" color={rise ? 'brandInk' : 'inkSoft'}>
        {setups.rise(rise ?? common.none)}
      </Text>
    </Column>
  );
}

export function PressureInputs({ control }: Bound): ReactElement {
  return (
    <CarCorners
      carWidth={132}
      renderCorner={(corner) => <TireInputs control={control} corner={corner} />}
    />
  );
}

type SignedField = `camber.${Corner}` | `${'toe' | 'bump' | 'rebound'}.${Axle}` | 'caster.front';

function SignedInput({
  control,
  name,
  label,
}: Bound & { name: SignedField; label: string }): ReactElement {
  return (
    <FormText
      control={control}
      name={name}
      label={label}
      keyboardType={SIGNED_KEYBOARD}
      autoCorrect={false}
      selectTextOnFocus
      style={styles.figure}
    />
  );
}

export function AxleInputs({
  control,
  setting,
}: Bound & { setting: 'toe' | 'bump' | 'rebound' }): ReactElement {
  const { field, places, settings } = useStrings().setups;
  const input = (axle: Axle): ReactElement => (
    <SignedInput
      control={control}
      name={`${setting}.${axle}`}
      label={field(places[axle], settings[setting])}
    />
  );
  return (
    <Pair>
      {input('front')}
      {input('rear')}
    </Pair>
  );
}

export function AlignmentInputs({ control }: Bound): ReactElement {
  const { field, places, settings } = useStrings().setups;
  const camber = (corner: Corner): ReactElement => (
    <SignedInput
      control={control}
      name={`camber.${corner}`}
      label={field(places[corner], settings.camber)}
    />
  );
  return (
    <>
      <Pair>
        {camber('frontLeft')}
        {camber('frontRight')}
      </Pair>
      <Pair>
        {camber('rearLeft')}
        {camber('rearRight')}
      </Pair>
      <AxleInputs control={control} setting="toe" />
      <SignedInput control={control} name="caster.front" label={settings.caster} />
    </>
  );
}

export function ExtraInputs({ control }: Bound): ReactElement {
  const words = useStrings().setups.extras;
  const rows = useFieldArray({ control, name: 'extras' });
  return (
    <>
      {rows.fields.map(({ id }, index) => (
        <Row key={id} gap="none" align="flex-start">
          <Column grows>
            <Pair>
              <FormText
                control={control}
                name={`extras.${index}.key`}
                label={words.key}
                placeholder={words.keyExample}
              />
              <FormText
                control={control}
                name={`extras.${index}.value`}
                label={words.value}
                placeholder={words.valueExample}
              />
            </Pair>
          </Column>
          <Column style={styles.remove}>
            <IconButton
              icon="close-circle-outline"
              color="inkSoft"
              label={words.remove(index + 1)}
              onPress={() => rows.remove(index)}
            />
          </Column>
        </Row>
      ))}
      {rows.fields.length < LIMITS.setupExtras ? (
        <Button
          variant="secondary"
          icon="add"
          label={words.add}
          onPress={() => rows.append({ key: '', value: '' })}
        />
      ) : (
        <Text variant="detail" color="inkSoft">
          {words.full(LIMITS.setupExtras)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: fontFamily.figures },
  remove: { paddingTop: space.base + space.hair },
});
