// In development React captures a stack trace for each element, which takes a fifth of a render.
// Its warnings and their component names do not depend on these traces.

const STACK_TRACE_LIMIT = 12;

function disableStackTrace(moduleExports: object, functionName: string) {
  const createElement = moduleExports[functionName];
  moduleExports[functionName] = (...parameters: unknown[]) => {
    Error.stackTraceLimit = 0;
    const element = createElement(...parameters);
    Error.stackTraceLimit = STACK_TRACE_LIMIT;
    return element;
  };
}

disableStackTrace(require('react'), 'createElement');
disableStackTrace(require('react/jsx-runtime'), 'jsx');
disableStackTrace(require('react/jsx-runtime'), 'jsxs');
