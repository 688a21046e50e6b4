/** `wifi` stands for any link that is not paid for by the byte, a cable included. */
export type Connection = 'wifi' | 'cellular' | 'none';

export interface Network {
  current(): Promise<Connection>;
  /**
   * Also called when one network replaces another of its kind, if the system tells.
   * Returns a function that unsubscribes.
   */
  onChange(listener: (connection: Connection) => void): () => void;
}
