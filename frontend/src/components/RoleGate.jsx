import { useTranslation } from 'react-i18next';
import { usePermission } from '../hooks/useMember';
import { StateScreen } from './Screen';

/** Renders a screen only for roles that have `permission`. */
export function RoleGate({ permission, title, children }) {
  const { t } = useTranslation();
  if (usePermission(permission)) return children;
  return <StateScreen title={title ?? t('common.appName')} result={{ status: 'forbidden' }} />;
}
