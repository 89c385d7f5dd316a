import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';

/** Says why a position cannot be analysed, or offers Retry after any other failure. */
export default function EngineFailure({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error.problem) {
    return <Notice tone="warning" message={t(`fenProblems.${error.problem}`)} style={style} />;
  }
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={getErrorMessage(error)} action={action} style={style} />;
}
