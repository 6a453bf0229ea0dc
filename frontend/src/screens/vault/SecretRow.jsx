import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { FactRow, IconButton, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { CopySecretButton } from './CopySecretButton';
import { useRevealSecret } from './useSecret';

const MASKS = { secret: '••••••••', totp: '••• •••' };

function getRunColor(run) {
  if (/\d/.test(run)) return 'blue';
  return /[!-/:-@[-`{-~]/.test(run) ? 'red' : 'text';
}

// Not selectable: the system's own Copy would bypass the access log and the clipboard clear.
function RevealedValue({ revealed }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const { value, nextValue, validForMs = Infinity, revealedAt, hideAt } = revealed;
  const changeAt = revealedAt + validForMs;
  const isChangeNext = now < changeAt && changeAt < hideAt;
  const seconds = Math.ceil(((isChangeNext ? changeAt : hideAt) - now) / 1000);
  const runs = (now < changeAt ? value : nextValue).split(/(\d+|[A-Za-z]+)/);

  return (
    <>
      <Text style={styles.secret}>
        {runs.map((run, index) => (
          <Text key={index} color={getRunColor(run)} style={styles.secret}>
            {run}
          </Text>
        ))}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(isChangeNext ? 'vault.changesIn' : 'vault.hidesIn', { seconds })}
      </Text>
    </>
  );
}

/** A masked password or one-time code, with its reveal and copy buttons. */
export function SecretRow({ entry, field }) {
  const { t } = useTranslation();
  const { isBusy, revealed, reveal, hide } = useRevealSecret(entry, field);
  const buttons = (
    <>
      <IconButton
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(`vault.${revealed ? 'hide' : 'reveal'}.${field}`, { title: entry.title })}
        disabled={isBusy}
        onPress={revealed ? hide : reveal}
      />
      <CopySecretButton entry={entry} field={field} />
    </>
  );

  return (
    <FactRow label={t(`vault.fields.${field}`)} buttons={buttons}>
      {revealed ? (
        <RevealedValue revealed={revealed} />
      ) : (
        <Text aria-hidden color="textSecondary" numberOfLines={1} style={styles.secret}>
          {MASKS[field]}
        </Text>
      )}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  secret: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 16,
    lineHeight: 24,
  },
});
