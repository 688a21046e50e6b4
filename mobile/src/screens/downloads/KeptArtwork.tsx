import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useServices } from '../../app/services';
import { Artwork } from '../../components/Artwork';
import { artworkFile, type ArtworkKind } from '../../downloads/artwork';
import { findDownload, useDownloads } from '../../store/downloads';
import type { Playable } from '../../store/titleCard';

interface Props extends Playable, Pick<ComponentProps<typeof Artwork>, 'style' | 'children'> {
  kind: ArtworkKind;
}

/** A download's pictures are stored before its first byte. Any others come from the backend. */
export function KeptArtwork({ titleId, title, kind, ...rest }: Props) {
  const { files } = useServices().device;
  const isKept = useDownloads((state) => !!findDownload(titleId, state)?.bytesDone);
  const name = artworkFile(titleId, kind);
  const { data: kept } = useQuery({
    queryKey: ['public', 'kept-file', name],
    queryFn: () => files.uriOf(name),
    enabled: isKept,
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Artwork
      url={isKept ? (kept ?? '') : title[`${kind}Url`]}
      name={title.name}
      initialsVariant="heading"
      {...rest}
    />
  );
}
