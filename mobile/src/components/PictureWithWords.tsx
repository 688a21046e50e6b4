import type { ReactNode } from 'react';
import { useWordsNeedWholeLine } from '../hooks/useWordsNeedWholeLine';
import { space } from '../theme';
import { Column, Row } from './layout';

/** For a picture that must stay, as one with a play button. Large text goes under it. */
export function PictureWithWords({
  picture,
  children,
}: {
  picture: ReactNode;
  children: ReactNode;
}) {
  const stacked = useWordsNeedWholeLine();
  const Arrangement = stacked ? Column : Row;
  return (
    <Arrangement gap={stacked ? space.sm : space.md}>
      {picture}
      <Column grow={!stacked} gap={space.xxs}>
        {children}
      </Column>
    </Arrangement>
  );
}
