import type { FileSharer } from '../file-sharer';

export const deviceFileSharer = (): FileSharer => null;
