import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Icon } from './Icon';
import { SearchInput } from './Input';
import { ListRow } from './ListRow';
import { SheetPanel, SheetPortal } from './Sheet';
import { EmptyState, ResultState } from './States';

const MIN_OPTIONS_FOR_SEARCH = 9;
const MAX_SHOWN_OPTIONS = 40;

// A hint can be an element, such as a live count.
const getSearchableText = ({ label, hint }) => (typeof hint === 'string' ? `${label} ${hint}` : label);

function OptionPanel({
  title,
  options,
  value,
  isMultiple = false,
  status = 'ready',
  empty,
  footer,
  onSearch,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const [selectedValues, setSelectedValues] = useState(isMultiple ? value : [value]);
  const matches = onSearch
    ? options
    : options.filter((option) => matchesFilter(getSearchableText(option), filter));

  function handleFilter(text) {
    setFilter(text);
    onSearch?.(text);
  }

  function finishSelection(selection) {
    onClose();
    onSelect(selection);
  }

  function handlePress(option) {
    if (!isMultiple) finishSelection(option.value);
    else if (selectedValues.includes(option.value))
      setSelectedValues(selectedValues.filter((other) => other !== option.value));
    else setSelectedValues([...selectedValues, option.value]);
  }

  const hasSearch = Boolean(onSearch) || options.length >= MIN_OPTIONS_FOR_SEARCH;
  return (
    <SheetPanel
      title={title}
      isPadded={false}
      onClose={onClose}
      toolbar={
        hasSearch && <SearchInput label={t('common.search')} value={filter} onChangeText={handleFilter} />
      }
      footer={
        isMultiple ? (
          <Button label={t('common.done')} onPress={() => finishSelection(selectedValues)} />
        ) : (
          footer
        )
      }
    >
      {matches.slice(0, MAX_SHOWN_OPTIONS).map((option) => {
        const { value: optionValue, ...rowProps } = option;
        const isSelected = selectedValues.includes(optionValue);
        const icon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
        return (
          <ListRow
            key={String(optionValue)}
            {...rowProps}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            trailing={
              (isSelected || isMultiple) && (
                <Icon name={icon} size={22} color={isSelected ? 'primary' : 'textMuted'} />
              )
            }
            onPress={() => handlePress(option)}
          />
        );
      })}
      {matches.length > MAX_SHOWN_OPTIONS && (
        <ListRow icon="search" tone="grey" label={t('common.searchForMore')} />
      )}
      {matches.length === 0 &&
        (status === 'ready' ? (
          <EmptyState icon="search" title={t('common.noMatches')} {...(!filter && empty)} />
        ) : (
          <ResultState status={status} />
        ))}
    </SheetPanel>
  );
}

/**
 * A picker, with search when the list is long. `options` are `{ value, label, hint, icon, tone, leading }`.
 * With `isMultiple`, `value` and the selection are arrays. With `onSearch(text)`, the caller filters.
 * `empty` is the props of the EmptyState to show when there are no options and no search text.
 */
export function OptionSheet(props) {
  return (
    <SheetPortal>
      <OptionPanel {...props} />
    </SheetPortal>
  );
}
