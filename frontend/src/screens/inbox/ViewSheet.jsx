import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { getDefaultTab } from '@rovedesk/backend/domain/ticketViews.js';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  EmptyState,
  formatCount,
  GroupHeading,
  Icon,
  ListRow,
  Row,
  SearchInput,
  Sheet,
  Text,
  ToolbarItem,
} from '../../components';
import { GUTTER } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { useFetchedViewCount, useViewCount } from './useViewCount';
import { useViewOptions } from './useViewOptions';

// Each row shown costs one count query.
const MAX_SHOWN_VIEWS = 30;

// My tickets are on the device anyway, and no count query can express `slaRisk`.
const LIVE_COUNT_VIEWS = ['mine', 'slaRisk'];

function CountText({ count }) {
  if (!count) return null;
  return (
    <Text variant="bodyStrong" color="textSecondary">
      {formatCount(count)}
    </Text>
  );
}

function LiveCount({ view, tab }) {
  return <CountText count={useViewCount(view, tab).value} />;
}

function FetchedCount({ view, tab }) {
  return <CountText count={useFetchedViewCount(view, tab).value} />;
}

function ViewCount({ view, isSelected }) {
  const tab = getDefaultTab(view);
  if (tab === 'closed') return null;
  const Count = isSelected || LIVE_COUNT_VIEWS.includes(view) ? LiveCount : FetchedCount;
  return <Count view={view} tab={tab} />;
}

function ViewRow({ option: { view, label, icon, tone, member }, isSelected, onSelect }) {
  const styles = useStyles();
  const trailing = (
    <Row gap={10}>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      <ViewCount view={view} isSelected={isSelected} />
    </Row>
  );
  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        label={label}
        icon={icon}
        tone={tone}
        leading={member && <Avatar name={member.name} status={member.status} />}
        trailing={trailing}
        onPress={() => onSelect(view)}
      />
    </View>
  );
}

function ViewList({ value, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = useViewOptions();
  const [filter, setFilter] = useState('');
  const matches = options.filter(({ label }) => matchesFilter(label, filter));

  return (
    <>
      {options.length > MAX_SHOWN_VIEWS && (
        <ToolbarItem>
          <SearchInput label={t('inbox.searchViews')} value={filter} onChangeText={setFilter} />
        </ToolbarItem>
      )}
      {matches.slice(0, MAX_SHOWN_VIEWS).map((option, index) => (
        <Fragment key={option.view}>
          {option.group !== 'fixed' && option.group !== matches[index - 1]?.group && (
            <GroupHeading style={styles.caption}>{t(`inbox.groups.${option.group}`)}</GroupHeading>
          )}
          <ViewRow option={option} isSelected={option.view === value} onSelect={onSelect} />
        </Fragment>
      ))}
      {matches.length > MAX_SHOWN_VIEWS && (
        <ListRow icon="search" tone="grey" label={t('common.searchForMore')} />
      )}
      {matches.length === 0 && <EmptyState icon="search" title={t('common.noMatches')} />}
    </>
  );
}

/** The view picker, with each view's count. */
export function ViewSheet({ value, onSelect, onClose }) {
  const { t } = useTranslation();

  function handleSelect(view) {
    onClose();
    onSelect(view);
  }

  return (
    <Sheet title={t('inbox.chooseView')} isPadded={false} onClose={onClose}>
      <ViewList value={value} onSelect={handleSelect} />
    </Sheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  selected: { backgroundColor: colors.accentTint },
  caption: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
}));
