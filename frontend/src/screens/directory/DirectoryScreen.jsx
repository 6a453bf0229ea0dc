import { useTranslation } from 'react-i18next';
import {
  Column,
  FilterPills,
  RecordList,
  Row,
  Screen,
  SearchInput,
  SplitView,
  ToolbarItem,
} from '../../components';

function SearchBar({ button, ...inputProps }) {
  return (
    <ToolbarItem>
      <Row>
        <Column grow>
          <SearchInput {...inputProps} />
        </Column>
        {button}
      </Row>
    </ToolbarItem>
  );
}

/**
 * A section that lists records, with `detail` beside the list on a tablet. `search`, `pills` and `list` are
 * the props of a SearchInput, FilterPills and RecordList. A new `listKey` scrolls the list back to its top.
 */
export function DirectoryScreen({
  icon,
  detail,
  placeholderMessage,
  search,
  pills,
  list,
  listKey = pills?.value,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const hasRows = (list.rows ?? list.result.records).length > 0;
  const placeholder = hasRows && { icon, title: t('common.noSelection'), message: placeholderMessage };
  const toolbar = (
    <>
      {search && <SearchBar {...search} />}
      {pills && <FilterPills {...pills} />}
    </>
  );

  return (
    <SplitView detail={detail} placeholder={placeholder}>
      <Screen {...screenProps} isScrollable={false} toolbar={toolbar}>
        <RecordList key={listKey} {...list} empty={list.result.noMatches ?? { icon, ...list.empty }} />
        {children}
      </Screen>
    </SplitView>
  );
}
