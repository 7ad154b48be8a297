# The companion server and its database. docs/self-hosting.md describes the .env file that it reads.
name: consort

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 15s
    user: ${CONSORT_USER:-1000:1000}
    env_file: .env
    environment:
      DATABASE_URL: postgres://consort:${POSTGRES_PASSWORD}@database/consort
      CONSORT_PUBLIC_URL: ${CONSORT_PUBLIC_URL:?Set it in .env to the address that your phone uses}
      # npx needs a writable home directory, whichever user runs it.
      HOME: /tmp
    ports:
      - '8787:8787'
    volumes:
      - ./consort-home:/consort-home
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: consort
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'consort']
      interval: 5s
      retries: 12

volumes:
  database:
