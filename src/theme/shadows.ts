/** For what floats over a screen's content. Cards have a border and no shadow. */
export const FLOATING = {boxShadow: '0 4px 12px rgba(15, 23, 42, 0.25)'};
