import { useState } from 'react';
import EvaluationBar from '../../components/board/EvaluationBar.js';
import { useEngineScore } from '../../hooks/useEngineAnalysis.js';
import { useObservable } from '../../hooks/useObservable.js';

/**
 * The evaluation bar of a useEngineAnalysis handle. It shows `knownScore` while the engine has none.
 * Other props go to EvaluationBar.
 */
export default function EngineEvaluationBar({ engine, knownScore, ...barProps }) {
  const score = useEngineScore(engine);
  const isSearching = useObservable(engine.analysis, (state) => state.isSearching);
  // Until a new position has a score the bar keeps the previous one, instead of animating to 50%.
  const isPending = engine.isOn && isSearching && score === null;
  const [shownScore, setShownScore] = useState(score);
  if (!isPending && shownScore !== score) setShownScore(score);
  return <EvaluationBar {...barProps} score={shownScore ?? knownScore} isPending={isPending} />;
}
