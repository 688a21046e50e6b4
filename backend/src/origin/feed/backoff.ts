import { SECOND } from '@afterglow/core/time';

/**
 * The pause before trying a feed again. It doubles from half a second, and stays short enough
 * that a feed which lists only three segments is found again before it drops one.
 */
export const backoffMs = (failures: number) => Math.min((SECOND / 4) * 2 ** failures, 5 * SECOND);
