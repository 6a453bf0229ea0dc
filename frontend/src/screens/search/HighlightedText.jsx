import { findMatchRanges, splitByRanges } from '@rovedesk/backend/domain/search/matches.js';
import { Text } from 'react-native';
import { useAppTheme } from '../../context/theme';

export function getMatchStyles({ colors, tones }) {
  return {
    match: { backgroundColor: tones.amber.fill, color: tones.amber.text, fontWeight: '700' },
    activeMatch: { backgroundColor: colors.accent, color: colors.onAccent, fontWeight: '700' },
  };
}

/**
 * Renders `text` inside a parent Text, with the matches of `highlight.text` marked. When the text of
 * `sourceId` is drawn in several runs, `precedingText` is the part before this one.
 */
export function HighlightedText({ text, highlight, sourceId, precedingText = '', matching }) {
  const styles = getMatchStyles(useAppTheme());
  if (!highlight) return text;

  const { active } = highlight;
  const activeIndex = active && active.sourceId === sourceId ? active.matchIndex : null;
  const ranges = findMatchRanges(precedingText + text, highlight.text, matching);
  return splitByRanges(text, ranges, precedingText.length).map((run, index) =>
    run.matchIndex === null ? (
      run.text
    ) : (
      <Text key={index} style={run.matchIndex === activeIndex ? styles.activeMatch : styles.match}>
        {run.text}
      </Text>
    ),
  );
}
