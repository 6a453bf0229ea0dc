import { reviewCommands } from '@rovedesk/backend/domain/commands/reviews.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, RoleGate, StateScreen, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useRecord } from '../../hooks/useRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTeam } from '../../hooks/useTeam';
import { createId } from '../../services/ids';

function ReviewForm({ title, command, review, editPath }) {
  const { t } = useTranslation();
  const { submit } = useSession();
  const subjectName = useTeam().getMemberName(review.memberId);
  const item = useEditedOutboxItem();
  const { id: reviewId, memberId, period, summary } = review;
  const form = useSchemaForm(command.schema, item?.input ?? { reviewId, memberId, period, summary });

  async function saveReview(input) {
    await submit(command, input, {
      summary: t('hr.reviews.saveSummary', { name: subjectName }),
      editPath,
      replacedItemId: item?.id,
    });
  }

  return (
    <RoleGate permission="workspace.manage" title={title}>
      <FormScreen title={title} subtitle={subjectName} form={form} onSubmit={saveReview}>
        <TextField
          form={form}
          name="period"
          icon="calendar-outline"
          label={t('hr.reviews.period')}
          hint={t('hr.reviews.periodHint')}
        />
        <TextField
          multiline
          form={form}
          name="summary"
          label={t('hr.reviews.summary')}
          hint={t('hr.reviews.privacy', { name: subjectName })}
        />
      </FormScreen>
    </RoleGate>
  );
}

export function NewReviewScreen() {
  const { t } = useTranslation();
  const { memberId } = useLocalSearchParams();
  if (!memberId) return <StateScreen title={t('hr.reviews.write')} result={{ status: 'missing' }} />;
  return (
    <ReviewForm
      title={t('hr.reviews.write')}
      command={reviewCommands.create}
      review={{ id: createId(), memberId, period: '', summary: '' }}
      editPath={`/reviews/new?memberId=${memberId}`}
    />
  );
}

export function EditReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { record: review, ...result } = useRecord(`reviews/${id}`);
  const title = t('hr.reviews.edit');
  if (!review) return <StateScreen title={title} result={result} />;
  return (
    <ReviewForm
      title={title}
      command={reviewCommands.update}
      review={review}
      editPath={`/reviews/${id}/edit`}
    />
  );
}
