import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Meter from '../../components/Meter.js';
import Typography from '../../components/Typography.js';

export default function ProgressCard({ label, progress, hint, onCancel }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography variant="row">{label}</Typography>
      <Meter label={label} fraction={progress} />
      {hint && (
        <Typography variant="detail" color="secondary">
          {hint}
        </Typography>
      )}
      {onCancel && (
        <Button variant="outline" isCompact label={t('common.cancel')} onPress={onCancel} />
      )}
    </Card>
  );
}
