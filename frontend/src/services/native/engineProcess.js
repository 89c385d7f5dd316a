/**
 * Returns `platform.startEngineProcess`, on the module in frontend/native. A session of the
 * module takes lines at once and answers when its networks have loaded.
 */
export function createNativeEngineTransport(stockfishModule) {
  return async function startEngineProcess({ onLine, onExit }) {
    // Events are delivered on a later turn of the event loop, when sessionId is set.
    const subscriptions = [
      stockfishModule.onLine((event) => {
        if (isOwnEvent(event)) onLine(event.line);
      }),
      stockfishModule.onFailure((event) => {
        if (!isOwnEvent(event)) return;
        terminate();
        onExit(new Error(`The engine failed: ${event.message}`));
      }),
    ];
    const sessionId = stockfishModule.startSession();
    let isTerminated = false;

    // An event that was already queued still arrives after its subscription is removed.
    function isOwnEvent(event) {
      return !isTerminated && event.sessionId === sessionId;
    }

    function terminate() {
      isTerminated = true;
      for (const subscription of subscriptions) subscription.remove();
      stockfishModule.terminateSession(sessionId);
    }

    return { sendLine: (line) => stockfishModule.sendLine(sessionId, line), terminate };
  };
}
