import type { watch as english } from '../en/watch';

export const watch: typeof english = {};
