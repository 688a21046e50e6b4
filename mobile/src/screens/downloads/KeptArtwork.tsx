import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useServices } from '../../app/services';
import { Artwork } from '../../components/Artwork';
import { artworkFile, type ArtworkKind } from '../../downloads/artwork';
import type { StoredDownload } from '../../store/downloads';

interface Props extends Pick<ComponentProps<typeof Artwork>, 'style' | 'children'> {
  download: StoredDownload;
  kind: ArtworkKind;
}

/** Pictures are stored before the film's first byte; until then they come from the backend. */
export function KeptArtwork({ download: { titleId, title, bytesDone }, kind, ...rest }: Props) {
  const { files } = useServices().device;
  const name = artworkFile(titleId, kind);
  const { data: kept } = useQuery({
    queryKey: ['public', 'kept-file', name],
    queryFn: () => files.uriOf(name),
    enabled: bytesDone > 0,
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Artwork
      url={bytesDone > 0 ? (kept ?? '') : title[`${kind}Url`]}
      name={title.name}
      initialsVariant="heading"
      {...rest}
    />
  );
}
