import { PGN_MIME_TYPE } from '@rookscout/core/contracts/library.js';
import { useShowError } from './useErrorMessage.js';
import { useServices } from './useServices.js';
import { useSingleFlight } from './useSingleFlight.js';

/** Returns `sharePgn(name, parts)`, which offers an iterable of PGN text as a file to other apps. */
export function useSharePgn() {
  const { share } = useServices();
  const showError = useShowError();
  return useSingleFlight((name, parts) =>
    share.shareTextFile({ name: `${name}.pgn`, mimeType: PGN_MIME_TYPE, parts }).catch(showError),
  );
}
