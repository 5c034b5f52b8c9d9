/** What a native module's rejected promise carries. */
export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), {code});
