services:
  app:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@database/postgres
      # Only the proxy can reach the app, from the private network of these containers.
      TRUST_PROXY: uniquelocal
    volumes: [files:/data]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, -h, localhost]
      interval: 5s

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to app:3000
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]

volumes:
  files:
  database:
  certificates:
