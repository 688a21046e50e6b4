import type { PictureProps } from '../../../mobile/src/platform/picture';

export function BrowserPicture({ uri, fit, onError }: PictureProps) {
  return (
    <img
      key={uri}
      alt=""
      src={uri}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
