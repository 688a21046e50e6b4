/** A cached image that fills its parent. It is decoration: the parent carries the label. */
export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  onError(): void;
}
