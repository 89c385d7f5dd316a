#pragma once

#include <string>
#include <vector>

#include "CommandReader.h"

namespace rookscout {

struct PositionCommand {
  std::string fen;
  std::vector<std::string> moves;
};

// Reads the arguments of `position`. Stockfish trusts its input and corrupts memory on positions
// that cannot arise in a game, so this throws CommandError for those and for illegal moves.
PositionCommand readPositionCommand(CommandReader& reader, bool isChess960);

} // namespace rookscout
