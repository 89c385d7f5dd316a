import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';
import { useSnackbar } from '../../../components/Snackbar.js';
import Typography from '../../../components/Typography.js';
import { useShowError } from '../../../hooks/useErrorMessage.js';
import {
  useAddPlayerLinkMutation,
  useRemovePlayerLinkMutation,
} from '../../../store/playersApi.js';
import { SPACING } from '../../../theme/metrics.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { LINK_SITE_DETAILS } from './linkSites.js';

function LinkRow({ link, onRemove }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { name, icon, profileUrl } = LINK_SITE_DETAILS[link.site];
  return (
    <ListRow
      role="link"
      leading={<IconTile icon={icon} />}
      label={link.handle}
      detail={joinDetails(name, link.isPrivate && t('links.private'))}
      action={
        link.isPrivate && (
          <IconButton
            icon="close"
            color="muted"
            label={t('links.remove', { handle: link.handle })}
            onPress={onRemove}
          />
        )
      }
      onPress={() => Linking.openURL(profileUrl + link.handle).catch(showError)}
    />
  );
}

export default function LinkedAccounts({ player, links, onAddLink }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useShowError();
  const [addLink] = useAddPlayerLinkMutation();
  const [removeLink] = useRemovePlayerLinkMutation();

  async function removeWithUndo({ playerId, site, handle }) {
    await removeLink({ playerId, site, handle }).unwrap();
    const restoreLink = () => addLink({ playerId, site, handle }).unwrap().catch(showError);
    showSnackbar({
      message: t('links.removed'),
      action: { label: t('common.undo'), onPress: restoreLink },
    });
  }

  return (
    <View style={styles.container}>
      {Boolean(player.fideId) && <LinkRow link={{ site: 'fide', handle: player.fideId }} />}
      {links.map((link) => (
        <LinkRow
          key={`${link.site} ${link.handle} ${link.isPrivate}`}
          link={link}
          onRemove={() => removeWithUndo(link).catch(showError)}
        />
      ))}
      <View style={styles.footer}>
        <Button
          variant="outline"
          icon="plus"
          label={t('links.add')}
          onPress={onAddLink}
          style={styles.addButton}
        />
        <Typography variant="detail" color="muted">
          {t('links.hint')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.small },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
  addButton: { borderStyle: 'dashed' },
});
