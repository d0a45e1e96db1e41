#include "script_bridge.h"

#include <stdio.h>
#include <string.h>

// A pod with modular headers finds another pod's headers only under that pod's name.
#include <QuickJSNG/quickjs.h>

// The default is the whole of the main thread's stack, so a runaway would crash before it could throw.
#define STACK_BYTES (384 * 1024)

static JSContext *shared_context(void) {
  static JSContext *context;
  if (context) return context;
  JSRuntime *runtime = JS_NewRuntime();
  if (!runtime) return NULL;
  JS_SetMaxStackSize(runtime, STACK_BYTES);
  return context = JS_NewContext(runtime);
}

static char *copy_text(JSContext *context, JSValueConst value) {
  JSValue stack = JS_IsError(value) ? JS_GetPropertyStr(context, value, "stack") : JS_NewString(context, "");
  const char *text = JS_ToCString(context, value);
  const char *trace = JS_ToCString(context, stack);
  char *copy = NULL;
  if (text && trace && asprintf(&copy, "%s%s", text, trace) < 0) copy = NULL;
  JS_FreeCString(context, trace);
  JS_FreeCString(context, text);
  JS_FreeValue(context, stack);
  return copy;
}

char *script_call(const char *name, const char *argument, bool *threw) {
  JSContext *context = shared_context();
  if (!context) return NULL;

  JSValue global = JS_GetGlobalObject(context);
  JSValue function = JS_GetPropertyStr(context, global, name);
  JSValue text = JS_NewString(context, argument);
  JSValue result = JS_Call(context, function, global, 1, &text);
  JS_FreeValue(context, text);
  JS_FreeValue(context, function);
  JS_FreeValue(context, global);

  *threw = JS_IsException(result);
  if (*threw) result = JS_GetException(context);
  char *copy = copy_text(context, result);
  JS_FreeValue(context, result);

  JSContext *job_context;
  while (JS_ExecutePendingJob(JS_GetRuntime(context), &job_context) != 0) continue;
  return copy;
}
