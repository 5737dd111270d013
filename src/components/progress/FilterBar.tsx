import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { FilterChoices, ProgressFilters } from '../../domain/progress/progressFilters';
import { Row, SelectField, type Option } from '../ui';

interface FilterProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
  isWide?: boolean;
}

function Filter<Value>({ options, isWide, ...field }: FilterProps<Value>): ReactElement | null {
  const { progress } = useStrings();
  if (options.length === 0) return null;
  return (
    <View style={[styles.filter, isWide && styles.wide]}>
      <SelectField {...field} options={[{ value: null, label: progress.all }, ...options]} />
    </View>
  );
}

interface FilterBarProps {
  choices: FilterChoices;
  filters: ProgressFilters;
  onChange(filters: ProgressFilters): void;
}

export function FilterBar({ choices, filters, onChange }: FilterBarProps): ReactElement | null {
  const { common, logbook, progress } = useStrings();
  if (Object.values(choices).every((values) => values.length === 0)) return null;

  return (
    <Row wraps align="flex-start">
      <Filter
        label={logbook.event.car}
        options={choices.cars.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.carId}
        isWide={filters.carId !== null}
        onChange={(carId) => onChange({ ...filters, carId })}
      />
      <Filter
        label={progress.season}
        options={choices.seasons.map((year) => ({ value: year, label: `${year}` }))}
        value={filters.season}
        onChange={(season) => onChange({ ...filters, season })}
      />
      <Filter
        label={common.conditionsLabel}
        options={choices.conditions.map((value) => ({ value, label: common.conditions[value] }))}
        value={filters.conditions}
        onChange={(conditions) => onChange({ ...filters, conditions })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 92 },
  wide: { flexBasis: 142 },
});
