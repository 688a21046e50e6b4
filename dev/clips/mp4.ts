/** Just enough of ISO BMFF to replay the fragments of a short loop at any point in time. */

interface Fragment {
  traf: Buffer;
  samples: Buffer;
  /** In the track's own ticks. */
  start: number;
}

export interface Track {
  id: number;
  ticksPerSecond: number;
  file: Buffer;
  fragments: Fragment[];
}

const HEADER = 8;

/** Where fields lie, counted from the start of their box, as ffmpeg writes them. */
const AT = {
  timescale: 20,
  duration: 24,
  trackId: 20,
  trackDuration: 28,
  decodeTime: 12,
  dataOffset: 16,
};

function boxesIn(bytes: Buffer, type: string) {
  const found: Buffer[] = [];
  for (let at = 0; at < bytes.length; at += bytes.readUInt32BE(at)) {
    const box = bytes.subarray(at, at + bytes.readUInt32BE(at));
    if (box.toString('latin1', 4, HEADER) === type) found.push(box);
  }
  return found;
}

function find(bytes: Buffer, type: string, ...inside: string[]): Buffer {
  const [box] = boxesIn(bytes, type);
  if (!box) throw new Error(`The clip has no ${type} box`);
  const [next, ...rest] = inside;
  return next ? find(box.subarray(HEADER), next, ...rest) : box;
}

function words(...values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

function box(type: string, ...content: Buffer[]) {
  const body = Buffer.concat(content);
  return Buffer.concat([words(HEADER + body.length), Buffer.from(type), body]);
}

/** Reads a fragmented MP4 that holds one track. */
export function readTrack(file: Buffer): Track {
  const samples = boxesIn(file, 'mdat');
  return {
    file,
    id: find(file, 'moov', 'trak', 'tkhd').readUInt32BE(AT.trackId),
    ticksPerSecond: find(file, 'moov', 'trak', 'mdia', 'mdhd').readUInt32BE(AT.timescale),
    fragments: boxesIn(file, 'moof').map((moof, index) => ({
      traf: find(moof, 'moof', 'traf'),
      samples: samples[index]!.subarray(HEADER),
      start: Number(find(moof, 'moof', 'traf', 'tfdt').readBigUInt64BE(AT.decodeTime)),
    })),
  };
}

/** The header for these tracks together. A live stream has no duration. */
export function writeInit(tracks: [Track, ...Track[]], seconds = 0) {
  const mvhd = Buffer.from(find(tracks[0].file, 'moov', 'mvhd'));
  const duration = seconds * mvhd.readUInt32BE(AT.timescale);
  const nextTrackId = Math.max(...tracks.map(({ id }) => id)) + 1;
  mvhd.writeUInt32BE(duration, AT.duration);
  mvhd.writeUInt32BE(nextTrackId, mvhd.length - 4);
  const traks = tracks.map(({ file }) => {
    const trak = Buffer.from(find(file, 'moov', 'trak'));
    find(trak, 'trak', 'tkhd').writeUInt32BE(duration, AT.trackDuration);
    return trak;
  });
  const mvex = box(
    'mvex',
    ...(duration ? [box('mehd', words(0, duration))] : []),
    ...tracks.map(({ file }) => find(file, 'moov', 'mvex', 'trex')),
  );
  return Buffer.concat([find(tracks[0].file, 'ftyp'), box('moov', mvhd, ...traks, mvex)]);
}

/** Segment number `sequence` of the tracks played in a loop, with timestamps that run on. */
export function writeSegment(tracks: Track[], sequence: number, loopSeconds: number) {
  const parts = tracks.map(({ fragments, ticksPerSecond }) => {
    const fragment = fragments[sequence % fragments.length]!;
    const loops = Math.floor(sequence / fragments.length);
    return { ...fragment, start: fragment.start + loops * loopSeconds * ticksPerSecond };
  });
  const moof = box('moof', box('mfhd', words(0, sequence + 1)), ...parts.map(({ traf }) => traf));
  let dataOffset = moof.length + HEADER;
  boxesIn(moof.subarray(HEADER), 'traf').forEach((traf, index) => {
    const { start, samples } = parts[index]!;
    find(traf, 'traf', 'tfdt').writeBigUInt64BE(BigInt(start), AT.decodeTime);
    find(traf, 'traf', 'trun').writeUInt32BE(dataOffset, AT.dataOffset);
    dataOffset += samples.length;
  });
  return Buffer.concat([moof, box('mdat', ...parts.map(({ samples }) => samples))]);
}

/** The index that lets a player seek in these segments when they follow it in one file. */
export function writeIndex(track: Track, segments: Buffer[], segmentSeconds: number) {
  const STARTS_WITH_KEY_FRAME = 0x9000_0000;
  return box(
    'sidx',
    words(0, track.id, track.ticksPerSecond, 0, 0, segments.length),
    ...segments.map(({ length }) =>
      words(length, segmentSeconds * track.ticksPerSecond, STARTS_WITH_KEY_FRAME),
    ),
  );
}
