# nginx in front of two API processes that share PostgreSQL and one volume of uploads. See docs/server.md.
name: csm

x-api: &api
  build: { context: .., dockerfile: deploy/Dockerfile }
  restart: unless-stopped
  stop_grace_period: 15s
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?}
    SMTP_URL: ${SMTP_URL:?}
    MAIL_FROM: ${MAIL_FROM:-}
    OPERATOR_EMAILS: ${OPERATOR_EMAILS:?}
    PRIVACY_URL: ${PRIVACY_URL:-}
    DATABASE_URL: postgres://csm:${POSTGRES_PASSWORD:?}@database/csm
    BACKUP_DIR: /backups
    TRUST_PROXY: '1'
  volumes: ['uploads:/data', 'backups:/backups']
  depends_on:
    database: { condition: service_healthy }

services:
  api-1: *api
  api-2: *api

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: csm
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'csm']
      interval: 5s

  nginx:
    image: nginx:stable
    restart: unless-stopped
    ports: ['80:80', '443:443']
    networks: [border, default]
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./tls:/etc/csm/tls:ro
    depends_on:
      api-1: { condition: service_healthy, restart: true }
      api-2: { condition: service_healthy, restart: true }

networks:
  # Without an IPv6 address of its own, nginx gets every IPv6 visitor from Docker's proxy, under the gateway's address,
  # and they all share one rate limit. Needs Docker Engine 27 or later.
  border:
    enable_ipv6: true

volumes:
  database:
  uploads:
  backups:
