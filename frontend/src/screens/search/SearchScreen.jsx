import { MAX_QUERY_LENGTH, MAX_RESULT_COUNT } from '@rovedesk/backend/domain/commands/search.js';
import { getAllowedSearchTypes } from '@rovedesk/backend/domain/search/searchTypes.js';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FilterPills, Screen, SearchInput, SplitView, ToolbarItem } from '../../components';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useMember } from '../../hooks/useMember';
import { useSearch } from '../../hooks/useSearch';
import { TicketDetail } from '../ticket/TicketDetail';
import { RecentSearches } from './RecentSearches';
import { ResultList } from './ResultList';
import { RESULT_TYPES } from './resultTypes';

const MAX_RECENT_COUNT = 8;
const ALL_TYPES_FILTER = { type: null, limit: 4 };
const TYPE_PAGE_SIZE = 25;

function describeProgress({ groups, status }) {
  if (status === 'loading') return t('search.searching');
  const count = groups.reduce((total, { results }) => total + results.length, 0);
  return t(groups.some(({ hasMore }) => hasMore) ? 'search.partialCount' : 'search.resultCount', { count });
}

export function SearchScreen() {
  const { role } = useMember();
  const isTablet = useIsTablet();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(ALL_TYPES_FILTER);
  const [selection, setSelection] = useState(null);
  const [recentTexts, setRecentTexts] = useDeviceValue('recentSearches', []);
  const search = useSearch({ text, types: filter.type ? [filter.type] : undefined, limit: filter.limit });
  const queryText = text.trim();
  const typeOptions = getAllowedSearchTypes(role).map((type) => ({
    value: type,
    label: t(`search.types.${type}`),
  }));

  function selectType(type) {
    setFilter(type ? { type, limit: TYPE_PAGE_SIZE } : ALL_TYPES_FILTER);
  }

  function showMoreResults(type) {
    setFilter({ type, limit: Math.min(Math.max(2 * filter.limit, TYPE_PAGE_SIZE), MAX_RESULT_COUNT) });
  }

  function handleTextChange(nextText) {
    setText(nextText);
    selectType(filter.type);
  }

  function saveRecentText() {
    if (queryText) setRecentTexts([...new Set([queryText, ...recentTexts])].slice(0, MAX_RECENT_COUNT));
  }

  function openResult({ type, record }) {
    const pathname = `${RESULT_TYPES[type].route}/${record.id}`;
    saveRecentText();
    Keyboard.dismiss();
    if (type !== 'ticket') router.push(pathname);
    else if (isTablet) setSelection({ ticketId: record.id, highlightText: search.resultText });
    else router.push({ pathname, params: { highlight: search.resultText } });
  }

  const toolbar = (
    <>
      <ToolbarItem>
        <SearchInput
          label={t('search.inputLabel')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={handleTextChange}
          onSubmitEditing={saveRecentText}
        />
      </ToolbarItem>
      <FilterPills
        label={t('search.typeFilter')}
        options={[{ value: null, label: t('common.all') }, ...typeOptions]}
        value={filter.type}
        onChange={selectType}
      />
    </>
  );

  return (
    <SplitView
      detail={selection && <TicketDetail key={JSON.stringify(selection)} {...selection} />}
      placeholder={
        search.groups.some(({ type }) => type === 'ticket') && {
          icon: 'file-tray-outline',
          title: t('search.placeholderTitle'),
          message: t('search.placeholderMessage'),
        }
      }
    >
      <Screen
        isScrollable={false}
        title={t('sections.search')}
        subtitle={queryText ? describeProgress(search) : t('sectionHints.search')}
        toolbar={toolbar}
      >
        {queryText ? (
          <ResultList
            key={filter.type}
            search={search}
            selectedId={isTablet ? selection?.ticketId : null}
            onOpen={openResult}
            onShowMore={filter.limit < MAX_RESULT_COUNT ? showMoreResults : null}
            onClearType={filter.type && (() => selectType(null))}
          />
        ) : (
          <RecentSearches
            texts={recentTexts}
            onSelect={handleTextChange}
            onClear={() => setRecentTexts(undefined)}
          />
        )}
      </Screen>
    </SplitView>
  );
}
