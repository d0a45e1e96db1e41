import variant from '@jitl/quickjs-ng-wasmfile-release-sync';
import { newQuickJSWASMModuleFromVariant } from 'quickjs-emscripten-core';

const quickJs = await newQuickJSWASMModuleFromVariant(variant);

/** Like `script_call` in targets/quickjs, except that it throws what the script throws. */
export type ScriptCall = (name: string, argument: string) => string;

export function startEngine(): ScriptCall {
  const context = quickJs.newContext();
  return (name, argument) => {
    const result = context
      .getProp(context.global, name)
      .consume((callee) =>
        context.newString(argument).consume((text) => context.callFunction(callee, context.global, text)),
      );
    const text = context.unwrapResult(result).consume((value) => context.getString(value));
    context.unwrapResult(context.runtime.executePendingJobs());
    return text;
  };
}
