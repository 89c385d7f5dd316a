#pragma once

#include <functional>
#include <memory>
#include <string>

namespace Stockfish {
class Engine;
}

namespace rookscout {

class CommandReader;

// One Stockfish behind the part of UCI that analysis needs. It replaces Stockfish's own command
// loop, which uses the process's stdin and stdout, reads and writes files, and calls exit().
class UciSession {
 public:
  using LineListener = std::function<void(const std::string&)>;

  // Blocks while the networks load. `onLine` is called from this thread and the search thread.
  explicit UciSession(LineListener onLine);
  ~UciSession();

  // A refused command is answered with `info string error: <reason>`.
  void handleLine(const std::string& line);

 private:
  void listenToSearch();
  void runCommand(CommandReader& reader);
  void sendIdentification();
  void setOption(CommandReader& reader);
  void setPosition(CommandReader& reader);
  void startSearch(CommandReader& reader);
  void finishSearch();

  LineListener onLine_;
  std::unique_ptr<Stockfish::Engine> engine_;
  bool hasValidPosition_ = true;
};

} // namespace rookscout
