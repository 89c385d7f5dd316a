# The image of the API, the worker and the admin commands. UNTESTED: Docker has never built it.
# From the repository root: docker build -f backend/Dockerfile -t rookscout .
FROM node:20-bookworm-slim

RUN apt-get update \
  && apt-get install --yes --no-install-recommends stockfish \
  && rm -rf /var/lib/apt/lists/*

ENV NODE_ENV=production ENGINE_PATH=/usr/games/stockfish
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY backend/package.json backend/
COPY frontend/package.json frontend/
# Without --legacy-peer-deps, Drizzle's optional peers would pull in React Native.
RUN npm ci --omit=dev --ignore-scripts --legacy-peer-deps --workspace=backend --workspace=core

COPY core core
COPY backend backend

USER node
EXPOSE 4000
CMD ["node", "backend/src/index.js"]
