#!/bin/sh
# Holds the namespace named $1 until standard input closes, then removes it and all that runs in it.
# Tying its life to a pipe cleans up even after the lab's own process was killed.
set -eu

if [ "${2:-}" = inside ]; then
  # A network namespace shares the host's files, so everything that a machine may write is replaced.
  private=/var/lib/.private
  mount -t tmpfs -o mode=755 lab /var/lib
  mkdir -p $private/etc $private/work $private/run
  mount -t overlay -o lowerdir=/etc,upperdir=$private/etc,workdir=$private/work lab /etc
  rm -f /etc/resolv.conf
  : >/etc/resolv.conf

  # The new /run keeps the list of namespaces, so that `ip netns exec` works from inside.
  mount -t tmpfs -o mode=755 lab $private/run
  mkdir $private/run/netns
  mount --rbind /run/netns $private/run/netns
  mount --no-mtab --move $private/run /run

  sysctl -q net.ipv4.ip_forward=0 net.ipv4.ping_group_range='0 2147483647' \
    net.ipv6.conf.default.accept_dad=0 net.ipv6.conf.all.accept_dad=0
  ip link set lo up
  echo $$
  exec cat >/dev/null
fi

ip netns add "$1"
ip netns exec "$1" sh "$0" "$1" inside || true
while pids=$(ip netns pids "$1") && [ -n "$pids" ]; do
  # shellcheck disable=SC2086
  kill -KILL $pids 2>/dev/null || true
  sleep 0.05
done
ip netns delete "$1"
