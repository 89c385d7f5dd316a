import { getHalfmoveClock, toFenKey } from '@rookscout/core/chess/fen.js';
import { TablebaseReplySchema } from '@rookscout/core/contracts/tablebase.js';
import { DAY_MS } from '@rookscout/core/time.js';
import { serverApi } from './serverApi.js';

// An answer only ever gains detail, when the operator installs more tables.
const MAX_AGE_MS = DAY_MS;

const isCompleteAnswer = ({ category, isPreparing }) => category !== null && !isPreparing;

const tablebaseApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    lookUpTablebase: build.query({
      query: (fen) => ({
        url: '/tablebase',
        // The answer depends on the halfmove clock, but not on the move number.
        params: { fen: `${toFenKey(fen)} ${getHalfmoveClock(fen)} 1` },
        schema: TablebaseReplySchema,
        maxAgeMs: MAX_AGE_MS,
        isReusable: isCompleteAnswer,
      }),
    }),
  }),
});

export const tablebaseEndpoint = tablebaseApi.endpoints.lookUpTablebase;
