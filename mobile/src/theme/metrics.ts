export const space = { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24 } as const;

export const radius = { badge: 5, cell: 8, card: 12, panel: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** Forms and lists stop growing here, so tablets get margins and not long lines. */
export const CONTENT_MAX_WIDTH = 680;
