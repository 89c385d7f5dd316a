const RESULT_TEXTS = { '1-0': '1–0', '0-1': '0–1', '1/2-1/2': '½–½', '*': '*' };

export function formatResult(result) {
  return RESULT_TEXTS[result];
}
