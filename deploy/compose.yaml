name: game-meat

x-unattended: &unattended
  restart: unless-stopped
  # Unlike Docker's default, this driver keeps logs from filling the disk.
  logging: { driver: local }

services:
  app:
    <<: *unattended
    build: { context: .., dockerfile: deploy/Dockerfile }
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://game_meat:${POSTGRES_PASSWORD:?}@database/game_meat
      BACKUP_DIR: /backups
      # Only the proxy can reach the app, from the private network of these containers.
      TRUST_PROXY: uniquelocal
    volumes: [files:/data, backups:/backups]
    depends_on:
      database: { condition: service_healthy }

  database:
    <<: *unattended
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    configs:
      - { source: app-login, target: /docker-entrypoint-initdb.d/app-login.sql }
    healthcheck:
      test: [CMD, pg_isready, -h, localhost, -U, postgres]
      interval: 5s

  proxy:
    <<: *unattended
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to app:3000
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]

configs:
  app-login:
    content: |
      create role game_meat login createrole password '${POSTGRES_PASSWORD:?}';
      create database game_meat owner game_meat;
      alter role postgres password null;

volumes:
  files:
  backups:
  database:
  certificates:
