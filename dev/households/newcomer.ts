/** A second member of the home household, who has yet to activate the account. */
export const NEWCOMER = 'jonas';
