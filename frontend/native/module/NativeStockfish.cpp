#include "NativeStockfish.h"

#include <sys/resource.h>

#include "../engine/Device.h"

namespace facebook::react {
namespace {

// On Android a thread inherits its creator's priority, and the JavaScript thread's is raised.
// Search threads at that priority would compete with rendering.
void resetThreadPriority() {
  constexpr int kDefaultNiceValue = 0;
  if (getpriority(PRIO_PROCESS, 0) < kDefaultNiceValue) {
    setpriority(PRIO_PROCESS, 0, kDefaultNiceValue);
  }
}

} // namespace

NativeStockfish::NativeStockfish(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeStockfishCxxSpec(std::move(jsInvoker)) {
  taskQueue_.addTask(resetThreadPriority);
}

StockfishDevice NativeStockfish::getDevice(jsi::Runtime& /*runtime*/) {
  return {.cpuCount = rookscout::getCpuCount(), .memoryMb = rookscout::getMemoryMb()};
}

int NativeStockfish::startSession(jsi::Runtime& /*runtime*/) {
  const int sessionId = ++lastSessionId_;
  const auto emitLine = [this, sessionId](const std::string& line) {
    emitOnLine(StockfishLineEvent{sessionId, line});
  };
  addSessionTask(
      sessionId, [this, sessionId, emitLine] { sessions_.try_emplace(sessionId, emitLine); });
  return sessionId;
}

void NativeStockfish::sendLine(jsi::Runtime& /*runtime*/, int sessionId, std::string line) {
  addSessionTask(sessionId, [this, sessionId, line = std::move(line)] {
    if (sessions_.contains(sessionId)) {
      sessions_.at(sessionId).handleLine(line);
    }
  });
}

void NativeStockfish::terminateSession(jsi::Runtime& /*runtime*/, int sessionId) {
  addSessionTask(sessionId, [this, sessionId] { sessions_.erase(sessionId); });
}

// An exception, such as std::bad_alloc, ends the session and not the app.
void NativeStockfish::addSessionTask(int sessionId, std::function<void()> task) {
  taskQueue_.addTask([this, sessionId, task = std::move(task)] {
    try {
      task();
    } catch (const std::exception& error) {
      sessions_.erase(sessionId);
      emitOnFailure(StockfishFailureEvent{sessionId, error.what()});
    }
  });
}

} // namespace facebook::react
