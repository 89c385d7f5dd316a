# API, worker and PostgreSQL on one machine. UNTESTED: it has never run under a Docker engine.
# Copy .env.example to .env, fill it in, then run `docker compose up --detach` in this directory.
name: rookscout

x-server: &server
  build:
    context: ..
    dockerfile: backend/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgresql://rookscout@database/rookscout
    PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    # The port mapping and the health check below rely on these, whatever .env says.
    HOST: ''
    PORT: 4000
    SYZYGY_PATH: ${SYZYGY_PATH:+/syzygy}
  volumes:
    # One directory of the host, or an empty volume if SYZYGY_PATH is unset.
    - ${SYZYGY_PATH:-syzygy}:/syzygy:ro
  depends_on:
    database:
      condition: service_healthy
  init: true
  restart: unless-stopped
  stop_grace_period: 30s

services:
  api:
    <<: *server
    # Loopback only: a reverse proxy on the host terminates TLS.
    ports:
      - 127.0.0.1:4000:4000
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - fetch('http://localhost:4000/health').then((reply) => process.exit(Number(!reply.ok)))
      interval: 15s

  worker:
    <<: *server
    command: node backend/src/worker.js

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: rookscout
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: pg_isready --host=localhost --username=rookscout
      interval: 5s
    restart: unless-stopped
    shm_size: 512mb
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  database:
  syzygy:
