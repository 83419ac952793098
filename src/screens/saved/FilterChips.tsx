import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Continent } from '../../api';
import { Avatar, Chip, ChipRow, Flag, ListRow, Sheet } from '../../components/ui';
import { formatNumber, getCountryName } from '../../i18n';
import {
  FILTER_NAMES,
  listFilterOptions,
  type FilterName,
  type FilterOption,
  type Filters,
  type SavedRow,
} from './savedRows';

interface FilterChipsProps {
  rows: SavedRow[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function OptionPicture({ name, option }: { name: FilterName; option: FilterOption }) {
  if (name === 'country') return <Flag countryCode={option.value} width={28} />;
  const user = { id: option.value, displayName: option.creatorName ?? '', avatarUrl: null };
  return name === 'creator' ? <Avatar user={user} size={32} /> : null;
}

/** A chip opens the values that the rows have. A chip with a value clears it. */
export function FilterChips({ rows, filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<FilterName>();

  function getOptionLabel(name: FilterName, { value, creatorName }: FilterOption) {
    if (name === 'continent') return t(`common.continents.${value as Continent}`);
    return name === 'country' ? getCountryName(value) : (creatorName ?? '');
  }

  function renderChip(name: FilterName) {
    const option = filters[name];
    if (!option) {
      return (
        <Chip
          key={name}
          label={t(`library.filters.${name}`)}
          trailingIcon="chevron-down"
          onPress={() => setOpenName(name)}
        />
      );
    }
    const label = getOptionLabel(name, option);
    return (
      <Chip
        key={name}
        selected
        label={label}
        accessibilityLabel={t('library.filters.clear', { name: label })}
        trailingIcon="close"
        onPress={() => onChange({ ...filters, [name]: undefined })}
      />
    );
  }

  return (
    <>
      <ChipRow>{FILTER_NAMES.map(renderChip)}</ChipRow>
      {openName && (
        <Sheet
          visible
          onClose={() => setOpenName(undefined)}
          title={t(`library.filters.${openName}`)}
          padded={false}
        >
          {listFilterOptions(rows, filters, openName).map((option) => (
            <ListRow
              key={option.value}
              title={getOptionLabel(openName, option)}
              value={formatNumber(option.rowCount)}
              leading={<OptionPicture name={openName} option={option} />}
              trailing={null}
              onPress={() => {
                setOpenName(undefined);
                onChange({ ...filters, [openName]: option });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
