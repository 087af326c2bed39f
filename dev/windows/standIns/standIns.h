/*
 * Stand-ins for what Wine lacks. They read their arguments through mingw's headers, refuse what
 * Microsoft documents as refused, and write down what they were asked for. They enforce nothing.
 */
#include <winsock2.h>
#include <ws2tcpip.h>
#include <windows.h>
#include <iphlpapi.h>
#include <stdio.h>

#define EXPORT __declspec(dllexport)
#define STATE_FOLDER "C:\\stand-ins\\"
#define ADAPTER_LUID ((ULONG64)IF_TYPE_PROP_VIRTUAL << 48 | 0x8001ull << 24)

/* A fact is a line of text for a test to read. It stands until it or its owner is dropped. */
extern const void *const ADAPTER;
void add_fact(const void *owner, const char *format, ...);
BOOL has_fact(const char *prefix);
BOOL drop_facts(const char *prefix);
void drop_owner(const void *owner);

/* A switch is a file in the state folder, so it outlives the process and a test can set it. */
BOOL is_on(const char *name);
void turn(const char *name, BOOL on);

/* Null for an interface that does not exist. */
const char *interface_name(ULONG64 luid, char name[64]);
