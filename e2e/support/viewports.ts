export const phone = { width: 390, height: 844 };
export const smallPhone = { width: 360, height: 640 };
export const wide = { width: 1280, height: 800 };
