/** Where an error arose, as file names and positions alone. Folders, addresses and the message are left behind. */
export function framesOf({ stack = "", message }: Error) {
  // The message leads the stack, and could itself look like a frame.
  const trace = message ? stack.replace(message, "") : stack;
  return [...trace.matchAll(/([\w.-]{1,100}\.(?:js|bundle|jsbundle)):(\d{1,8}):(\d{1,9})/g)]
    .slice(0, 30)
    .map(([, file = "", line, column]) => ({ file, line: Number(line), column: Number(column) }));
}
