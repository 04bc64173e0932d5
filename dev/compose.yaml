# PostgreSQL for development: docker compose -f dev/compose.yaml up -d
# `npm run dev` and `npm test` find it with no setting.
name: tradesman-booking
services:
  postgres:
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: postgres
    ports:
      - 127.0.0.1:5432:5432
    shm_size: 256mb
    volumes:
      - data:/var/lib/postgresql/data
volumes:
  data:
