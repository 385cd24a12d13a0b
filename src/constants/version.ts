/** Not read from package.json, since Metro would bundle that whole file. */
export const VERSION = '1.0.0';
