import { serverOrigin } from '@/platform/server-origin';

export const apiAddress = `${serverOrigin}/api`;

/** The full address of a path on our server, such as a picture or a link to share. Full addresses pass. */
export const absoluteUrl = (path: string): string => (path.startsWith('/') ? serverOrigin + path : path);
