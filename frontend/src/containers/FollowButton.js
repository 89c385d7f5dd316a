import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton.js';
import { useShowError } from '../hooks/useErrorMessage.js';
import { useGetFollowedPlayersQuery, useSetFollowingMutation } from '../store/playersApi.js';

export default function FollowButton({ playerId }) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { data, isFetching } = useGetFollowedPlayersQuery();
  const [setFollowing, { isLoading, isSuccess, originalArgs }] = useSetFollowingMutation();
  const isListed = data?.players.some(({ id }) => id === playerId);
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
