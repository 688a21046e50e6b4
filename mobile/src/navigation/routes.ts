import type { Title, TitleFilter } from '@afterglow/core/catalogue/contract';
import type { SaleType } from '@afterglow/core/catalogue/sales-contract';
import type { Recording, SeriesRule } from '@afterglow/core/recordings/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  /** `from` is a wall-clock position in epoch milliseconds; without it the channel plays live. */
  Live: { channelId: string; from?: number } | undefined;
  Guide: undefined;
  Catalogue: undefined;
  Menu: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Account
  SignIn: { ended: true } | undefined;
  NewPassword: { reason: 'activation' | 'forgotten'; username: string };
  SetPin: undefined;
  Settings: undefined;

  // Guide
  Program: { programId: string };
  ChannelSchedule: { channelId: string };
  GuideSearch: undefined;

  // Recordings
  Record: { programId: string; decoderId?: string; kind?: Recording['kind'] };
  CancelRecording: { target: Recording | SeriesRule };
  Recordings: { decoderId: string } | undefined;

  // Reminders
  Reminders: undefined;

  // Film and Series
  Browse: Pick<TitleFilter, 'kind' | 'category'>;
  TitleSearch: undefined;
  Title: { titleId: string };
  Sale: { title: Title; type: SaleType; price: string };
  Library: undefined;

  // Playback and downloads
  TitlePlayer: { titleId: string };
  Downloads: undefined;
};

const SHEETS: (keyof RootRoutes)[] = ['Program', 'Record', 'CancelRecording', 'Sale'];

/** A sheet leaves the screen under it in view. */
export const isSheet = ({ name }: { name: string }) => SHEETS.some((sheet) => sheet === name);

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
