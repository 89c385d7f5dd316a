#pragma once

#include <RookscoutSpecsJSI.h>

#include <functional>
#include <map>
#include <memory>
#include <string>

#include "../engine/UciSession.h"
#include "TaskQueue.h"

namespace facebook::react {

using StockfishDevice = NativeStockfishDevice<int, int>;
using StockfishLineEvent = NativeStockfishLineEvent<int, std::string>;
using StockfishFailureEvent = NativeStockfishFailureEvent<int, std::string>;

template <>
struct Bridging<StockfishDevice> : NativeStockfishDeviceBridging<StockfishDevice> {};
template <>
struct Bridging<StockfishLineEvent> : NativeStockfishLineEventBridging<StockfishLineEvent> {};
template <>
struct Bridging<StockfishFailureEvent>
    : NativeStockfishFailureEventBridging<StockfishFailureEvent> {};

// The TurboModule of specs/NativeStockfish.js. Each method only queues a task, so the JavaScript
// thread never waits for the engine, and a terminated session frees its memory before the next
// one starts.
class NativeStockfish : public NativeStockfishCxxSpec<NativeStockfish> {
 public:
  explicit NativeStockfish(std::shared_ptr<CallInvoker> jsInvoker);

  StockfishDevice getDevice(jsi::Runtime& runtime);
  int startSession(jsi::Runtime& runtime);
  void sendLine(jsi::Runtime& runtime, int sessionId, std::string line);
  void terminateSession(jsi::Runtime& runtime, int sessionId);

 private:
  void addSessionTask(int sessionId, std::function<void()> task);

  int lastSessionId_ = 0;
  // Used only by tasks. Declared before the queue, so that it outlives the queue's thread.
  std::map<int, rookscout::UciSession> sessions_;
  rookscout::TaskQueue taskQueue_;
};

} // namespace facebook::react
