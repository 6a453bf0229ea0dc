import { canDecideFor } from '@rovedesk/backend/domain/approvals.js';
import { reviewCommands } from '@rovedesk/backend/domain/commands/reviews.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Notice, Screen, StateScreen, Text } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDate } from '../../utils/format';
import { navigateBack } from '../../utils/navigation';
import { buildDeletePrompt } from '../../utils/prompts';

function ReviewActions({ reviewId }) {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { submit } = useCommands();

  async function removeReview() {
    const isConfirmed = await dialogs.confirm(
      buildDeletePrompt({ title: t('hr.reviews.deleteTitle'), message: t('hr.reviews.deleteMessage') }),
    );
    if (!isConfirmed) return;
    navigateBack();
    submit(reviewCommands.remove, { reviewId }, { summary: t('hr.reviews.delete') });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('hr.reviews.edit')}
        onPress={() => router.push(`/reviews/${reviewId}/edit`)}
      />
      <IconButton icon="trash-outline" color="danger" label={t('hr.reviews.delete')} onPress={removeReview} />
    </>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const member = useMember();
  const { getMemberName } = useTeam();
  const { record: review, ...result } = useRecord(`reviews/${id}`);
  if (!review) return <StateScreen title={t('hr.reviews.title')} result={result} />;

  const subjectName = getMemberName(review.memberId);
  const privacyKey = member.id === review.memberId ? 'hr.reviews.ownPrivacy' : 'hr.reviews.privacy';
  return (
    <Screen
      title={review.period}
      subtitle={subjectName}
      actions={canDecideFor(member, review.memberId) && <ReviewActions reviewId={review.id} />}
    >
      <Notice tone="purple" icon="lock-closed" message={t(privacyKey, { name: subjectName })} />
      <Card gap={12}>
        <Text selectable>{review.summary}</Text>
        <Text variant="caption" color="textMuted">
          {t(review.editedAt ? 'hr.reviews.bylineEdited' : 'hr.reviews.byline', {
            name: getMemberName(review.authorId),
            date: formatDate(review.createdAt),
          })}
        </Text>
      </Card>
    </Screen>
  );
}
