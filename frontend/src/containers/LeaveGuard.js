import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../components/ConfirmDialog.js';

/** While mounted, asks before its screen is left. `dialogProps` replace the question's wording. */
export default function LeaveGuard(dialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));
  if (leaveAction === null) return null;
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      {...dialogProps}
      onConfirm={() => navigation.dispatch(leaveAction)}
      onClose={() => setLeaveAction(null)}
    />
  );
}
