import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton.js';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useFollowedPlayers } from '../hooks/useFollowedPlayers.js';
import { useSetFollowingMutation } from '../store/playersApi.js';

export default function FollowButton({ playerId }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { players } = useFollowedPlayers();
  const [setFollowing, { isLoading }] = useSetFollowingMutation();
  const isFollowed = players.some(({ id }) => id === playerId);
  return (
    <IconButton
      icon={isFollowed ? 'star' : 'star-outline'}
      color={isFollowed ? 'accent' : 'text'}
      label={isFollowed ? t('players.unfollow') : t('players.follow')}
      disabled={isLoading}
      onPress={() => setFollowing({ playerId, isFollowed: !isFollowed }).unwrap().catch(showError)}
    />
  );
}
