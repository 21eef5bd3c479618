# Build from the repository root: docker build -f server/Dockerfile -t klarvo-server .
FROM node:22-slim

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

COPY .npmrc package.json package-lock.json ./
COPY contract/package.json contract/
COPY server/package.json server/
# The root postinstall script patches React Native libraries, which are not installed here.
RUN npm ci --workspace server --workspace contract --omit dev --ignore-scripts \
  && npm cache clean --force

COPY contract contract
COPY server server

USER node
EXPOSE 3000
# Node runs without npm or a shell, so that it receives SIGTERM.
CMD ["node", "server/index.js"]
