import { canDecideFor } from '@rovedesk/backend/domain/approvals.js';
import { queryOwnReviews, queryTeammateReviews } from '@rovedesk/backend/domain/queries/hr.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, PlaceholderRow, RowGroup } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { formatDate } from '../../utils/format';

/** A member's reviews. Renders nothing for anyone but that member, admins and owners. */
export function ReviewGroup({ memberId }) {
  const { t } = useTranslation();
  const member = useMember();
  const { getMemberName } = useTeam();
  const isSelf = member.id === memberId;
  const result = useQuery(isSelf ? queryOwnReviews({ memberId }) : queryTeammateReviews({ memberId }));
  if (result.status === 'forbidden') return null;

  const writeButton = canDecideFor(member, memberId) && (
    <Button
      variant="text"
      icon="add"
      label={t('hr.reviews.write')}
      onPress={() => router.push(`/reviews/new?memberId=${memberId}`)}
    />
  );
  return (
    <RowGroup
      title={t('hr.reviews.title')}
      action={writeButton}
      footer={t(isSelf ? 'hr.reviews.ownPrivacy' : 'hr.reviews.privacy', { name: getMemberName(memberId) })}
    >
      {result.records.map(({ id, period, authorId, createdAt }) => (
        <ListRow
          key={id}
          icon="ribbon"
          tone="purple"
          label={period}
          hint={`${getMemberName(authorId)} · ${formatDate(createdAt)}`}
          onPress={() => router.push(`/reviews/${id}`)}
        />
      ))}
      {result.hasMore && <ListRow label={t('hr.reviews.older')} onPress={result.loadMore} />}
      {result.records.length === 0 && (
        <PlaceholderRow status={result.status} emptyLabel={t('hr.reviews.empty')} />
      )}
    </RowGroup>
  );
}
