#include "standIns.h"

const void *const ADAPTER = "adapter";

static struct {
  const void *owner;
  char *text;
} facts[8192];
static int count;
static SRWLOCK lock = SRWLOCK_INIT;

/* The file is a journal of "+fact" and "-fact" lines, so a reader never finds it half rewritten. */
static void record(char sign, const char *text) {
  FILE *journal = fopen(STATE_FOLDER "facts", "ab");
  fprintf(journal, "%c%s\n", sign, text);
  fclose(journal);
}

static BOOL starts_with(const char *text, const char *prefix) {
  return !strncmp(text, prefix, strlen(prefix));
}

BOOL has_fact(const char *prefix) {
  BOOL found = FALSE;
  AcquireSRWLockShared(&lock);
  for (int i = 0; i < count; i++) found |= starts_with(facts[i].text, prefix);
  ReleaseSRWLockShared(&lock);
  return found;
}

void add_fact(const void *owner, const char *format, ...) {
  char text[4096];
  va_list values;
  va_start(values, format);
  vsnprintf(text, sizeof text, format, values);
  va_end(values);
  for (char *end; (end = strchr(text, '\n'));) *end = ' ';
  AcquireSRWLockExclusive(&lock);
  facts[count].owner = owner;
  facts[count++].text = strdup(text);
  record('+', text);
  ReleaseSRWLockExclusive(&lock);
}

static BOOL drop(const void *owner, const char *prefix) {
  BOOL found = FALSE;
  AcquireSRWLockExclusive(&lock);
  for (int i = count - 1; i >= 0; i--) {
    if (prefix ? !starts_with(facts[i].text, prefix) : facts[i].owner != owner) continue;
    record('-', facts[i].text);
    free(facts[i].text);
    facts[i] = facts[--count];
    found = TRUE;
  }
  ReleaseSRWLockExclusive(&lock);
  return found;
}

BOOL drop_facts(const char *prefix) { return drop(NULL, prefix); }

void drop_owner(const void *owner) { drop(owner, NULL); }

BOOL is_on(const char *name) {
  char path[MAX_PATH];
  sprintf(path, STATE_FOLDER "%s", name);
  return GetFileAttributesA(path) != INVALID_FILE_ATTRIBUTES;
}

void turn(const char *name, BOOL on) {
  char path[MAX_PATH];
  sprintf(path, STATE_FOLDER "%s", name);
  if (on) fclose(fopen(path, "wb"));
  else DeleteFileA(path);
}
