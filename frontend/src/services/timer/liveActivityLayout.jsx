import { Voltra } from '@use-voltra/ios-client';
import { t } from 'i18next';
import { lightTheme } from '../../config/theme';

// The activity has the brand's navy background in both appearances, and the Dynamic Island is always black.
const { colors } = lightTheme;

function renderSymbol(size) {
  return <Voltra.Symbol name="stopwatch.fill" size={size} tintColor={colors.accent} />;
}

// iOS counts up from `startedAt` itself, so the app does not have to run.
function renderClock(startedAt, style) {
  return (
    <Voltra.Timer
      showHours
      direction="up"
      startAtMs={startedAt}
      style={{ color: colors.onHeader, fontWeight: '700', ...style }}
    />
  );
}

// Voltra passes text to SwiftUI as a LocalizedStringKey, which is parsed as Markdown, links included.
function escapeMarkdown(text) {
  return text.replace(/[\\`*_~[\]<>&:.]/g, '\\$&');
}

function renderTitles({ title, subtitle }) {
  return (
    <Voltra.VStack alignment="leading" spacing={2}>
      <Voltra.Text numberOfLines={1} style={styles.title}>
        {escapeMarkdown(title)}
      </Voltra.Text>
      <Voltra.Text numberOfLines={1} style={styles.subtitle}>
        {escapeMarkdown(subtitle)}
      </Voltra.Text>
    </Voltra.VStack>
  );
}

function renderPanel(content, padding) {
  return (
    <Voltra.VStack alignment="leading" spacing={8} style={{ padding }}>
      <Voltra.HStack alignment="center" spacing={10}>
        {renderSymbol(26)}
        {renderClock(content.startedAt, { fontSize: 28 })}
        <Voltra.Spacer />
        <Voltra.Link destination={content.stopUrl}>
          <Voltra.Text style={styles.stop}>{t('time.timer.stop')}</Voltra.Text>
        </Voltra.Link>
      </Voltra.HStack>
      {renderTitles(content)}
    </Voltra.VStack>
  );
}

/** Returns Voltra's variants for `content`, which is `{ title, subtitle, startedAt, stopUrl }`. */
export function buildLiveActivity(content) {
  return {
    lockScreen: { activityBackgroundTint: colors.header, content: renderPanel(content, 16) },
    island: {
      keylineTint: colors.accent,
      minimal: renderSymbol(16),
      // A counting text takes all the width that it is offered, which would stretch the island.
      compact: {
        leading: renderSymbol(16),
        trailing: renderClock(content.startedAt, { fontSize: 13, width: 56 }),
      },
      expanded: { bottom: renderPanel(content, 8) },
    },
  };
}

const styles = {
  title: { color: colors.onHeader, fontSize: 15, fontWeight: '700' },
  subtitle: { color: colors.onHeaderMuted, fontSize: 13 },
  stop: {
    paddingHorizontal: 22,
    paddingVertical: 13,
    borderRadius: 22,
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: 15,
    fontWeight: '700',
  },
};
