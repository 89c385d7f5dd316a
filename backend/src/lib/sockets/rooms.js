// The Socket.IO rooms that every socket joins on connecting.

export const getUserRoom = (userId) => `user:${userId}`;

export const getSessionRoom = (sessionId) => `session:${sessionId}`;
