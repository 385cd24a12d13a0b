/** Makes a file's contents, handing them to `append` a piece at a time. */
export type WriteContents = (append: (bytes: Uint8Array) => void) => Promise<void>;
