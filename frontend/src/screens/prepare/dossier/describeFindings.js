// Describes each finding once, for the cards, the lists and the annotated game alike.
//   description = { ucis, moves, sentence, evidence, treeUcis }
// `treeUcis` leads to the last position of the line that the opponent's games have reached.
import { START_FEN } from '@rookscout/core/chess/fen.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { formatMoves } from '../../../utils/formatMoves.js';
import { joinDetails } from '../../../utils/joinDetails.js';

export function describeFindings(findings, { t, formatPercent, formatNotation }) {
  const { likelyLines, weakSpots, changes, crossing } = findings;
  const formatMove = (move) => formatNotation(formatMoves([move]));
  const countGames = ({ results }) => t('common.gameCount', { count: results.gameCount });
  const describeScore = ({ results }) =>
    t('dossier.evidence.score', { score: formatPercent(results.score) });

  function describeChance({ probability }) {
    if (probability === undefined) return null;
    return probability < 0.01
      ? t('dossier.evidence.unlikely')
      : t('dossier.evidence.chance', { chance: formatPercent(probability) });
  }

  function describeChoice({ choiceIndex, choiceProbability }, moves) {
    const choice = formatMove(moves[choiceIndex]);
    const chance = formatPercent(choiceProbability);
    if (choiceIndex === 0) return t('dossier.likelyAs.opening', { first: choice, chance });
    const first = formatMove(moves[choiceIndex - 1]);
    return t('dossier.likelyAs.reply', { first, second: choice, chance });
  }

  function describeLikelyLine(line, moves) {
    return {
      sentence: describeChoice(line, moves),
      evidence: joinDetails(
        countGames(line),
        describeScore(line),
        t('dossier.evidence.mainLine', {
          games: t('common.gameCount', { count: line.lineGameCount }),
        }),
      ),
    };
  }

  function describeWeakSpot(spot, moves) {
    const values = {
      move: formatMove(moves.at(-1)),
      score: formatPercent(spot.results.score),
      expected: formatPercent(spot.expectedScore),
    };
    return {
      sentence: t('dossier.sentences.weakSpot', values),
      evidence: joinDetails(
        describeChance(spot),
        countGames(spot),
        !spot.isClear && t('dossier.evidence.mayBeChance'),
        crossing && !crossing.isReachable(spot.positionId) && t('dossier.evidence.unreachable'),
      ),
    };
  }

  function describeGap(gap, moves) {
    return {
      sentence: t('dossier.sentences.gap', { move: formatMove(moves.at(-1)) }),
      evidence: joinDetails(
        describeChance(gap),
        countGames(gap),
        gap.lastYear && t('dossier.evidence.lastPlayed', { year: gap.lastYear }),
      ),
    };
  }

  function describePreparedLine(line, moves) {
    const sentence = t('dossier.sentences.prepared', { move: formatMove(moves.at(-1)) });
    const chance = describeChance(line);
    if (line.results.gameCount > 0) {
      return { sentence, evidence: joinDetails(chance, countGames(line), describeScore(line)) };
    }
    const games = t('common.gameCount', { count: line.precedingGameCount });
    return {
      sentence,
      evidence: joinDetails(chance, t('dossier.evidence.notFaced', { games })),
      treeUcis: line.ucis.slice(0, -1),
    };
  }

  function describeChange({ kind, recent, earlier }, moves) {
    const formatShare = ({ count, total }) => `${count}/${total}`;
    return {
      sentence: t(`dossier.changes.${kind}`, { move: formatMove(moves.at(-1)) }),
      evidence: t('dossier.evidence.change', {
        recent: formatShare(recent),
        earlier: formatShare(earlier),
      }),
    };
  }

  function describeAll(list, describe) {
    return (list ?? []).map((finding) => {
      const { ucis } = finding;
      const moves = playUciLine(START_FEN, ucis);
      return { ucis, treeUcis: ucis, moves, ...describe(finding, moves) };
    });
  }

  return {
    likelyLines: describeAll(likelyLines, describeLikelyLine),
    weakSpots: describeAll(weakSpots, describeWeakSpot),
    changes: describeAll(changes, describeChange),
    gaps: describeAll(crossing?.gaps, describeGap),
    preparedLines: describeAll(crossing?.lines, describePreparedLine),
    reachableWeakSpots: describeAll(crossing?.weakSpots, describeWeakSpot),
  };
}
