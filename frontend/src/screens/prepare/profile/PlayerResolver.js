import { createClubPlayer, toClubPlayerId } from '@rookscout/core/players/player.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import Card from '../../../components/Card.js';
import ScrollContent from '../../../components/ScrollContent.js';
import Section from '../../../components/Section.js';
import SkeletonRows from '../../../components/SkeletonRows.js';
import QueryBoundary from '../../../containers/QueryBoundary.js';
import { useMatchEntriesQuery } from '../../../store/playersApi.js';
import PlayerRow from '../PlayerRow.js';

/** Finds the player behind a bare name, and asks the user only if that is in doubt. */
export default function PlayerResolver({ name, onResolve }) {
  const { t } = useTranslation();
  const query = useMatchEntriesQuery([{ name }], { refetchOnMountOrArgChange: false });
  const match = query.currentData?.matches[0];
  const certainId = match?.isCertain ? match.candidates[0].id : null;
  const resolvePlayer = useLatestCallback(onResolve);

  useEffect(() => {
    if (certainId) resolvePlayer(certainId);
  }, [certainId, resolvePlayer]);

  if (certainId) return <SkeletonRows />;
  return (
    <QueryBoundary query={query}>
      {() => (
        <ScrollContent>
          <Section title={t('profile.whichPlayer')}>
            <Card isFlush>
              {[...match.candidates, createClubPlayer(toClubPlayerId(name))].map((player) => (
                <PlayerRow key={player.id} player={player} onPress={() => onResolve(player.id)} />
              ))}
            </Card>
          </Section>
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}
