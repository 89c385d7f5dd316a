// Stockfish's search and evaluation as one translation unit. The compiler inlines across the
// files as link-time optimisation would, and CocoaPods, which compiles only files below its
// podspec, reaches the sources in node_modules.
#include "StockfishConfig.h"

#include <stockfish/bitboard.cpp>
#include <stockfish/engine.cpp>
#include <stockfish/evaluate.cpp>
#include <stockfish/memory.cpp>
#include <stockfish/misc.cpp>
#include <stockfish/movegen.cpp>
#include <stockfish/movepick.cpp>
#include <stockfish/nnue/features/half_ka_v2_hm.cpp>
#include <stockfish/nnue/network.cpp>
#include <stockfish/nnue/nnue_accumulator.cpp>
#include <stockfish/position.cpp>
#include <stockfish/search.cpp>
#include <stockfish/thread.cpp>
#include <stockfish/timeman.cpp>
#include <stockfish/tt.cpp>
