# The companion server. This image is untested: it has never been built or run.
FROM node:22-slim
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY packages/engine/package.json packages/engine/
COPY packages/protocol/package.json packages/protocol/
COPY server/package.json server/
RUN npm ci --workspace server --omit dev --no-audit && npm cache clean --force

COPY packages packages
COPY server server
RUN install -d -o node -g node -m 700 /consort-home

ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 CONSORT_HOME=/consort-home
USER node
VOLUME /consort-home
EXPOSE 8787
HEALTHCHECK --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "server/src/main.ts"]
