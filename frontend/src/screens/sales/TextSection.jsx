import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, RowGroup, Text } from '../../components';

const COLLAPSED_LENGTH = 700;

/** A titled card of a user's text, collapsed when it is long. Renders nothing for empty `text`. */
export const TextSection = memo(function TextSection({ title, text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;

  const isCollapsed = !isExpanded && text.length > COLLAPSED_LENGTH;
  // One Text per paragraph: iOS draws nothing for a single view that is many screens tall.
  const paragraphs = (isCollapsed ? `${text.slice(0, COLLAPSED_LENGTH)}…` : text).split('\n');
  return (
    <RowGroup title={title}>
      <Column style={styles.text}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph || ' '}
          </Text>
        ))}
      </Column>
      {isCollapsed && (
        <Button variant="text" label={t('sales.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({ text: { padding: 14 } });
