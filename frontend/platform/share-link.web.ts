/** Few desktop browsers have a share sheet, so on the web a link is copied. */
export const shareLink = undefined;
