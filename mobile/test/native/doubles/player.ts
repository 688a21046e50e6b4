import { HOUR, SECOND } from '@afterglow/core/time';
import { Component } from 'react';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { isAndroid } from './system';

const TICK_MS = 250;
const SEGMENT_MS = 2 * SECOND;
const FILM_MS = 2 * HOUR;
const LANGUAGES = ['nb', 'en'];
export const WINDOW_MS = 3 * HOUR;
export const liveEdge = () => Date.now() - 3 * SEGMENT_MS;
const windowStart = () => Math.floor((Date.now() - WINDOW_MS) / SEGMENT_MS) * SEGMENT_MS;

/** Those that are mounted, oldest first. */
export const players = [];
export const activity = { hasAudioFocus: false, entersPictureInPicture: false };

let lastTag = 0;

/** The native view: ReactExoplayerView.java on Android, and RCTVideo.swift on iOS. */
export class Player extends Component {
  _nativeTag = ++lastTag;
  isLive = !Player.isFilm(this.props.src);
  firstWindowStart = windowStart();
  /** The broadcast time of the picture, or the time into the film. */
  at = this.isLive ? liveEdge() : 0;
  paused = this.props.paused;

  static isFilm = ({ type }) => type === 'mp4';

  get zero() {
    if (!this.isLive) return 0;
    return isAndroid ? windowStart() : this.firstWindowStart;
  }

  /** Undefined for silence. */
  get heard() {
    const { type, value } = this.props.selectedAudioTrack;
    return LANGUAGES.find((language) => type === 'system' || language === value);
  }

  componentDidMount() {
    players.push(this);
    const { startPosition } = this.props.src;
    if (isAndroid ? startPosition > 0 : startPosition >= 0) this.at = this.zero + startPosition;
    activity.entersPictureInPicture = this.props.enterPictureInPictureOnLeave;
    this.emit('onVideoLoad', {
      audioTracks: LANGUAGES.map((language) => ({ language })),
      textTracks: [],
    });
    this.ticking = setInterval(() => this.tick(), TICK_MS);
  }

  componentDidUpdate(before) {
    const { paused, enterPictureInPictureOnLeave: enters } = this.props;
    if (paused !== before.paused) this.setPaused(paused);
    if (enters !== before.enterPictureInPictureOnLeave) activity.entersPictureInPicture = enters;
  }

  componentWillUnmount() {
    clearInterval(this.ticking);
    players.splice(players.indexOf(this), 1);
    if (isAndroid) activity.entersPictureInPicture = false;
  }

  render = () => null;

  emit = (event, nativeEvent = {}) => this.props[event]?.({ nativeEvent });

  tick() {
    if (!this.paused) this.at += TICK_MS;
    else if (!isAndroid) return;
    if (isAndroid && this.at < this.zero) {
      this.fail(21002);
      this.at = liveEdge();
    }
    const date = isAndroid ? this.at : Math.floor(this.at / SECOND);
    const noDate = isAndroid ? -(2 ** 63) : 0;
    this.emit('onVideoProgress', {
      currentTime: (this.at - this.zero) / SECOND,
      seekableDuration: (this.isLive ? WINDOW_MS : FILM_MS) / SECOND,
      currentPlaybackTime: this.isLive ? date : noDate,
    });
  }

  tellPlaying = (isPlaying) =>
    this.emit('onVideoPlaybackStateChanged', { isPlaying, isSeeking: false });

  setPaused(paused) {
    if (paused === this.paused) return;
    this.paused = paused;
    this.tellPlaying(!paused);
  }

  seek(seconds) {
    if (!this.paused) this.tellPlaying(false);
    this.at = this.zero + seconds * SECOND;
    if (!isAndroid || !this.paused) this.emit('onVideoSeek');
    if (!this.paused) this.tellPlaying(true);
  }

  fail = (code) =>
    this.emit('onVideoError', { error: isAndroid ? { errorCode: String(code) } : { code } });
}

const tagged = (tag) => players.find((player) => player._nativeTag === tag);

NativeModules.VideoManager = {
  seekCmd: (tag, seconds) => tagged(tag).seek(seconds),
  setPlayerPauseStateCmd: (tag, paused) => tagged(tag).setPaused(paused),
};

if (isAndroid) {
  NativeModules.AudioFocus = {
    take: () => (activity.hasAudioFocus = true),
    giveUp: () => (activity.hasAudioFocus = false),
    onChange: (listener) => DeviceEventEmitter.addListener('audio focus', listener),
  };
}

/** Android tells whoever has audio focus. iOS pauses the players, and resumes none. */
export function setInCall(inCall) {
  if (activity.hasAudioFocus) DeviceEventEmitter.emit('audio focus', !inCall);
  if (!isAndroid && inCall) players.forEach((player) => player.setPaused(true));
}
