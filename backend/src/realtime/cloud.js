import {
  CLOUD_EVENTS,
  CloudSearchEventSchema,
  CloudSessionReferenceSchema,
} from '@rookscout/core/contracts/cloud.js';

export function createCloudEvents({ cloudEngine, logger }) {
  /** Ties the session to this socket, whose closing is the sign that the app has closed. */
  function attachSocket({ payload, user, socket }) {
    if (!socket.data.cloudSessionId) {
      socket.once('disconnect', (reason) => {
        // The app reconnects to another API process.
        if (reason === 'server shutting down') return;
        cloudEngine
          .recordDisconnection(user, socket.data.cloudSessionId)
          .catch((error) => logger.error('Cannot record a cloud disconnection', error));
      });
    }
    socket.data.cloudSessionId = payload.sessionId;
  }

  return [
    { event: CLOUD_EVENTS.attach, payload: CloudSessionReferenceSchema, handler: attachSocket },
    {
      event: CLOUD_EVENTS.search,
      payload: CloudSearchEventSchema,
      handler: ({ payload, user, socket }) =>
        cloudEngine.requestSearch(user, { ...payload, socketId: socket.id }),
    },
  ];
}
