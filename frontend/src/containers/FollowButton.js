import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton.js';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useFollowedPlayers } from '../hooks/useFollowedPlayers.js';
import { useSetFollowingMutation } from '../store/playersApi.js';

export default function FollowButton({ playerId }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { players, isFetching } = useFollowedPlayers();
  const [setFollowing, { isLoading, isSuccess, originalArgs }] = useSetFollowingMutation();
  const isListed = players.some(({ id }) => id === playerId);
  // After a change, the list is one round trip behind.
  const isFollowed = isSuccess && isFetching ? originalArgs.isFollowed : isListed;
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
