// The rest of Stockfish. It is a second translation unit because uci.cpp and tbprobe.cpp reuse
// file-local names from StockfishSearchSources.cpp.
#include "StockfishConfig.h"

#include <stockfish/benchmark.cpp>
#include <stockfish/nnue/nnue_misc.cpp>
#include <stockfish/score.cpp>
#include <stockfish/syzygy/tbprobe.cpp>
#include <stockfish/uci.cpp>
#include <stockfish/ucioption.cpp>
