import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Typography from '../../components/Typography.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useGuestAdoption } from '../../hooks/useGuestAdoption.js';
import { SPACING } from '../../theme/metrics.js';

/** After signing in, offers to move the games that were saved as a guest into the account. */
export default function AdoptionCard() {
  const { t } = useTranslation();
  const showError = useShowError();
  const { guestGameCount, adopt, decline } = useGuestAdoption();
  const [isAdopting, setIsAdopting] = useState(false);
  if (guestGameCount === 0) return null;

  async function handleAdopt() {
    setIsAdopting(true);
    await adopt().catch(showError);
    setIsAdopting(false);
  }

  return (
    <Card>
      <View>
        <Typography role="heading" variant="row">
          {t('files.adoption.title')}
        </Typography>
        <Typography color="secondary">
          {t('files.adoption.message', { games: t('common.gameCount', { count: guestGameCount }) })}
        </Typography>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          label={t('files.adoption.accept')}
          isBusy={isAdopting}
          onPress={handleAdopt}
        />
        <Button
          variant="text"
          label={t('files.adoption.decline')}
          disabled={isAdopting}
          onPress={() => decline().catch(showError)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
