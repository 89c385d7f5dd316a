#include "StockfishConfig.h"

#include "UciSession.h"

#include <stockfish/bitboard.h>
#include <stockfish/engine.h>
#include <stockfish/uci.h>

#include <algorithm>
#include <cstdint>
#include <map>
#include <mutex>

#include "CommandReader.h"
#include "Device.h"
#include "PositionCommand.h"

namespace rookscout {
namespace {

using Stockfish::Engine;
using Stockfish::UCIEngine;

constexpr auto kChess960Option = "UCI_Chess960";
constexpr int kDefaultHashMb = 16;
// The system ends an app that uses too much memory, so the hash table gets only a share of it.
constexpr int kMaxHashMb = Stockfish::Is64Bit ? 1024 : 128;
constexpr int kMemoryToHashRatio = 8;
// Upper bounds of the address space that the networks and one search thread take.
constexpr int kStartupMb = 320;
constexpr int kThreadMb = 48;

struct SpinOption {
  int defaultValue;
  int maximum;
  int megabytesPerUnit;
};

std::map<std::string, SpinOption> getSpinOptions() {
  const int maxHashMb = std::clamp(getMemoryMb() / kMemoryToHashRatio, kDefaultHashMb, kMaxHashMb);
  return {
      {"Hash", {kDefaultHashMb, maxHashMb, 1}},
      {"MultiPV", {1, Stockfish::MAX_MOVES, 0}},
      {"Threads", {1, getCpuCount(), kThreadMb}},
  };
}

std::string readOptionValue(CommandReader& reader, const std::string& name) {
  if (name == kChess960Option) {
    const std::string value = reader.readToken();
    requireValid(value == "true" || value == "false", "expected true or false");
    return value;
  }
  const auto spinOptions = getSpinOptions();
  requireValid(spinOptions.contains(name), "unknown option");
  const SpinOption& option = spinOptions.at(name);
  const int value = reader.readInteger(1, option.maximum);
  const int requiredMb = value * option.megabytesPerUnit;
  requireValid(requiredMb == 0 || canAllocateMb(requiredMb), "not enough memory");
  return std::to_string(value);
}

Stockfish::Search::LimitsType readSearchLimits(CommandReader& reader) {
  Stockfish::Search::LimitsType limits;
  limits.startTime = Stockfish::now();
  while (reader.hasToken()) {
    const std::string name = reader.readToken();
    if (name == "depth") {
      limits.depth = reader.readInteger(1, Stockfish::MAX_PLY - 1);
    } else if (name == "nodes") {
      limits.nodes = reader.readInteger<uint64_t>(1, UINT64_MAX);
    } else if (name == "movetime") {
      limits.movetime = reader.readInteger<int32_t>(1, INT32_MAX);
    } else {
      requireValid(name == "infinite", "unknown search limit");
      limits.infinite = 1;
    }
  }
  return limits;
}

std::string formatSearchInfo(const Engine::InfoFull& info) {
  std::ostringstream line;
  line << "info depth " << info.depth << " seldepth " << info.selDepth << " multipv "
       << info.multiPV << " score " << UCIEngine::format_score(info.score);
  if (!info.bound.empty()) {
    line << " " << info.bound;
  }
  line << " nodes " << info.nodes << " nps " << info.nps << " hashfull " << info.hashfull
       << " time " << info.timeMs << " pv " << info.pv;
  return line.str();
}

std::unique_ptr<Engine> createEngine() {
  static std::once_flag lookupTablesFlag;
  std::call_once(lookupTablesFlag, [] {
    Stockfish::Bitboards::init();
    Stockfish::Position::init();
  });
  if (!canAllocateMb(kStartupMb)) {
    throw std::runtime_error("not enough memory");
  }
  return std::make_unique<Engine>();
}

} // namespace

UciSession::UciSession(LineListener onLine) : onLine_(std::move(onLine)), engine_(createEngine()) {
  listenToSearch();
}

UciSession::~UciSession() {
  finishSearch();
}

void UciSession::handleLine(const std::string& line) {
  CommandReader reader(line);
  const bool isSearchCommand = reader.peekToken() == "go";
  try {
    runCommand(reader);
  } catch (const CommandError& error) {
    onLine_(std::string("info string error: ") + error.what());
    // A client waits for one bestmove after every go.
    if (isSearchCommand) {
      onLine_("bestmove (none)");
    }
  }
}

void UciSession::listenToSearch() {
  engine_->set_on_update_full([this](const auto& info) { onLine_(formatSearchInfo(info)); });
  engine_->set_on_update_no_moves([this](const auto& info) {
    onLine_("info depth 0 score " + UCIEngine::format_score(info.score));
  });
  engine_->set_on_bestmove([this](std::string_view bestMove, std::string_view /*ponderMove*/) {
    onLine_("bestmove " + std::string(bestMove));
  });
  // Stockfish calls these two without checking that they are set.
  engine_->set_on_iter([](const auto&) {});
  engine_->set_on_verify_networks([](std::string_view) {});
}

void UciSession::runCommand(CommandReader& reader) {
  const std::string command = reader.readToken();
  if (command == "uci") {
    sendIdentification();
  } else if (command == "isready") {
    onLine_("readyok");
  } else if (command == "ucinewgame") {
    finishSearch();
    engine_->search_clear();
  } else if (command == "setoption") {
    setOption(reader);
  } else if (command == "position") {
    setPosition(reader);
  } else if (command == "go") {
    startSearch(reader);
  } else if (command == "stop") {
    engine_->stop();
  } else {
    throw CommandError("unknown command");
  }
}

void UciSession::sendIdentification() {
  onLine_("id name " + Stockfish::engine_version_info());
  onLine_("id author the Stockfish developers");
  for (const auto& [name, option] : getSpinOptions()) {
    onLine_(
        "option name " + name + " type spin default " + std::to_string(option.defaultValue) +
        " min 1 max " + std::to_string(option.maximum));
  }
  onLine_(std::string("option name ") + kChess960Option + " type check default false");
  onLine_("uciok");
}

void UciSession::setOption(CommandReader& reader) {
  requireValid(reader.readToken() == "name", "expected name");
  const std::string name = reader.readToken();
  requireValid(reader.readToken() == "value", "expected value");
  const std::string value = readOptionValue(reader, name);
  reader.requireEnd();

  finishSearch();
  std::istringstream arguments("name " + name + " value " + value);
  engine_->get_options().setoption(arguments);
}

void UciSession::setPosition(CommandReader& reader) {
  finishSearch();
  // If this position is refused, the next go must not analyse the previous one.
  hasValidPosition_ = false;
  const bool isChess960 = static_cast<int>(engine_->get_options()[kChess960Option]) != 0;
  const PositionCommand command = readPositionCommand(reader, isChess960);
  engine_->set_position(command.fen, command.moves);
  hasValidPosition_ = true;
}

void UciSession::startSearch(CommandReader& reader) {
  finishSearch();
  requireValid(hasValidPosition_, "no valid position");
  auto limits = readSearchLimits(reader);
  engine_->go(limits);
}

// Stockfish would wait for a running search instead, and the stop that ends it would never be read.
void UciSession::finishSearch() {
  engine_->stop();
  engine_->wait_for_search_finished();
}

} // namespace rookscout
