export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 28, round: 999 };
export const SIZE = { target: 44, button: 48, row: 56, tabBar: 64 };

/** How anything that can be tapped shows that it is. */
export const PRESSED = { opacity: 0.6 };
