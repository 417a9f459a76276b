import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { ChoiceRow } from '../ChoiceRow';
import { SearchField } from '../Input';
import { EmptyState } from '../states/EmptyState';
import { Text } from '../Text';
import { Sheet, type SheetProps } from './Sheet';

const SEARCH_FROM_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 50;

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  description?: string | null;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
}

/** Lists options to choose from, with a search field when there are many. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  children,
  ...sheet
}: SheetProps & OptionListProps<Value>) {
  const { t } = useTranslation();
  return (
    <Sheet
      isTall={options.length >= SEARCH_FROM_OPTION_COUNT}
      headerAction={
        isMultiple ? (
          <Button
            label={t('actions.done')}
            variant="tinted"
            size="small"
            onPress={sheet.onClose}
          />
        ) : undefined
      }
      {...sheet}
    >
      {children}
      <OptionList
        options={options}
        selectedValues={selectedValues}
        onSelect={onSelect}
        isMultiple={isMultiple}
      />
    </Sheet>
  );
}

function OptionList<Value extends string | number>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(searchTerm),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  if (options.length === 0)
    return <EmptyState isCompact icon="inbox" title={t('form.noOptions')} />;
  return (
    <View>
      {options.length >= SEARCH_FROM_OPTION_COUNT && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('actions.search')}
        />
      )}
      {matches
        .slice(0, MAX_VISIBLE_OPTION_COUNT)
        .map(({ value, label, description }) => (
          <ChoiceRow
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={label}
            subtitle={description}
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        ))}
      {hiddenCount > 0 && (
        <Text color="secondary" align="center">
          {t('form.moreOptions', { count: hiddenCount })}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title={t('states.noMatches')}
          message={t('states.noMatchesMessage')}
        />
      )}
    </View>
  );
}
