#!/bin/sh
# A throwaway PostgreSQL on loopback, for tests.
#   postgres.sh start DIR   makes it the first time, and prints its URL
#   postgres.sh stop DIR    stops it as abruptly as a power cut
set -eu
dir=$2
bin=$(pg_config --bindir)
cd "$dir"

# PostgreSQL will not run as root.
run() {
  if [ "$(id -u)" = 0 ]; then
    chown postgres "$dir"
    runuser -u postgres -- "$@"
  else
    "$@"
  fi >/dev/null
}

case $1 in
start)
  if [ ! -d data ]; then
    run "$bin/initdb" -D data -U postgres -A trust -E UTF8 --locale=C --no-sync
    node -e 'const server = net.createServer().listen(0, "127.0.0.1", () => {
      process.stdout.write(String(server.address().port));
      server.close();
    })' >port
  fi
  run "$bin/pg_ctl" start -D data -l log -o "-h 127.0.0.1 -p $(cat port) -k ''"
  echo "postgres://postgres@127.0.0.1:$(cat port)/postgres"
  ;;
stop)
  run "$bin/pg_ctl" stop -D data -m immediate
  ;;
esac
