# Build from the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-slim
RUN --mount=from=build,source=/tmp,target=/packed npm install -g /packed/game-meat-trading-*.tgz \
  && install -d -o node /data /backups
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["game-meat"]
CMD ["serve"]
