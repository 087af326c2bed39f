/*
 * Wintun's interface on a real Linux TUN device without offloads, so that a kernel's TCP, which
 * checks every checksum, sits where Windows' would. Code under Wine can call Linux directly.
 */
#include "standIns.h"

enum { LINUX_READ = 0, LINUX_WRITE = 1, LINUX_OPEN = 2, LINUX_CLOSE = 3, LINUX_POLL = 7, LINUX_IOCTL = 16 };
enum { READ_WRITE_NONBLOCK_CLOEXEC = 0x80802, TUNSETIFF = 0x400454ca, TUN_NO_PI = 0x1001, LINUX_EAGAIN = 11 };
enum { LARGEST_PACKET = 0xffff };

static INT64 linux_call(INT64 number, INT64 a, INT64 b, INT64 c) {
  __asm__ volatile("syscall" : "+a"(number) : "D"(a), "S"(b), "d"(c) : "rcx", "r11", "memory");
  return number;
}

static int device;
static HANDLE readable, drained, watcher;
static volatile BOOL running;
static BYTE incoming[LARGEST_PACKET], outgoing[LARGEST_PACKET];
static DWORD outgoing_size, largest_sent;

/* Sets Wintun's event when a packet arrives after the reader has found none. */
static DWORD WINAPI watch(void *unused) {
  while (running) {
    struct { int descriptor; short wanted, found; } poll = {device, 1, 0};
    if (linux_call(LINUX_POLL, (INT64)&poll, 1, 100) <= 0) continue;
    SetEvent(readable);
    WaitForSingleObject(drained, INFINITE);
  }
  return 0;
}

static void *fail(DWORD error) {
  SetLastError(error);
  return NULL;
}

EXPORT const void *WintunCreateAdapter(LPCWSTR name, LPCWSTR type, const GUID *id) {
  if (is_on("ordinary-user")) return fail(ERROR_ACCESS_DENIED);
  struct { char name[16]; short flags; char rest[22]; } request = {"wintun0", TUN_NO_PI};
  device = linux_call(LINUX_OPEN, (INT64) "/dev/net/tun", READ_WRITE_NONBLOCK_CLOEXEC, 0);
  if (linux_call(LINUX_IOCTL, device, TUNSETIFF, (INT64)&request) < 0) {
    linux_call(LINUX_CLOSE, device, 0, 0);
    return fail(ERROR_ALREADY_EXISTS);
  }
  largest_sent = 0;
  add_fact(ADAPTER, "adapter %08lx %ls", id->Data1, name);
  return ADAPTER;
}

EXPORT void WintunCloseAdapter(void *adapter) {
  linux_call(LINUX_CLOSE, device, 0, 0);
  drop_owner(adapter);
}

EXPORT void WintunGetAdapterLUID(void *adapter, NET_LUID *luid) { luid->Value = ADAPTER_LUID; }

EXPORT void *WintunStartSession(void *adapter, DWORD capacity) {
  if (capacity < 0x20000 || capacity > 0x4000000 || capacity & (capacity - 1))
    return fail(ERROR_INVALID_PARAMETER);
  readable = CreateEventW(NULL, FALSE, FALSE, NULL);
  drained = CreateEventW(NULL, FALSE, FALSE, NULL);
  running = TRUE;
  watcher = CreateThread(NULL, 0, watch, NULL, 0, NULL);
  return &device;
}

EXPORT void WintunEndSession(int *session) {
  running = FALSE;
  SetEvent(drained);
  WaitForSingleObject(watcher, INFINITE);
  CloseHandle(watcher);
  CloseHandle(drained);
  CloseHandle(readable);
}

EXPORT HANDLE WintunGetReadWaitEvent(int *session) { return readable; }

EXPORT BYTE *WintunReceivePacket(int *session, DWORD *size) {
  INT64 length = linux_call(LINUX_READ, *session, (INT64)incoming, sizeof incoming);
  if (length == -LINUX_EAGAIN) SetEvent(drained);
  if (length < 0) return fail(length == -LINUX_EAGAIN ? ERROR_NO_MORE_ITEMS : ERROR_HANDLE_EOF);
  *size = length;
  return incoming;
}

/* Spoils the packet, as the ring's next use would. */
EXPORT void WintunReleaseReceivePacket(int *session, BYTE *packet) { memset(packet, 0, 64); }

EXPORT BYTE *WintunAllocateSendPacket(int *session, DWORD size) {
  if (size > largest_sent) {
    drop_facts("largest ");
    add_fact(ADAPTER, "largest %lu", largest_sent = size);
  }
  outgoing_size = size;
  return outgoing;
}

EXPORT void WintunSendPacket(int *session, const BYTE *packet) {
  linux_call(LINUX_WRITE, *session, (INT64)packet, outgoing_size);
}
