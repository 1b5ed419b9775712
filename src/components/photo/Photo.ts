import type { LocalFile } from '../../services/platform/types';

/** A photo that is still on the device, or the `/uploads/{id}` path of an uploaded one. */
export type Photo = { file: LocalFile } | { url: string };
