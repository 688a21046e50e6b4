import type { menu as english } from '../en/menu';

export const menu: typeof english = {};
