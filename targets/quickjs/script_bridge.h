#pragma once

#include <stdbool.h>

/// Calls a global function of the app's one JavaScript engine with a string, then runs the pending jobs.
/// Returns its result as a string, or else what it threw, or NULL when memory runs out. The caller frees it.
/// All strings are UTF-8. Always call from the same thread.
char *script_call(const char *name, const char *argument, bool *threw);
