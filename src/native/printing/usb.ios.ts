/** iOS lets no app drive an ordinary USB printer. */
export const usb = null;
