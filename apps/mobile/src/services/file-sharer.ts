export type FileSharer = unknown;
