import { afterEvent, type DownloadEvent } from '@afterglow/core/downloads/download';
import { arrangeQueue } from '@afterglow/core/downloads/queue';
import type { Basics } from '../app/services';
import type { Connection } from '../platform/network';
import { useDownloads, type StoredDownload } from '../store/downloads';
import { signedInHousehold, useSession } from '../store/session';
import { useSettings } from '../store/settings';
import { attemptDownload } from './attempt';

/** Keeps the one transfer that is under way in step with the stored queue. */
export async function startRunner(basics: Basics) {
  const { network } = basics.device;
  await Promise.all([useDownloads.loaded, useSettings.loaded]);
  let connection: Connection = await network.current();
  let running: { download: StoredDownload; controller: AbortController } | undefined;
  let latestAttempt = Promise.resolve();

  function change(edit = (downloads: StoredDownload[]) => downloads) {
    const downloads = arrangeQueue(edit(useDownloads.getState().downloads), {
      // A hotel's sign-in page is no better than no network, and must not use up the retries.
      connection: useSession.getState().outage ? 'none' : connection,
      wifiOnly: useSettings.getState().wifiOnlyDownloads,
      householdId: signedInHousehold(useSession.getState()),
    });
    useDownloads.setState({ downloads });
    run(downloads.find(({ state }) => state === 'downloading'));
  }

  const changeOne = (id: string, edit: (download: StoredDownload) => StoredDownload) =>
    change((downloads) => downloads.map((each) => (each.id === id ? edit(each) : each)));

  const report = (id: string, event: DownloadEvent) =>
    changeOne(id, (download) => afterEvent(download, event));

  const amend = (id: string, amendment: Partial<StoredDownload>) =>
    changeOne(id, (download) => ({ ...download, ...amendment }));

  function run(download: StoredDownload | undefined) {
    const sameAttempt =
      download?.id === running?.download.id && download?.failures === running?.download.failures;
    if (sameAttempt) return;
    running?.controller.abort();
    running = download && { download, controller: new AbortController() };
    if (!download || !running) return;
    const { signal } = running.controller;
    // Two attempts must never write at once, so each waits for the one it cancelled.
    latestAttempt = latestAttempt.then(() =>
      attemptDownload(basics, download, {
        signal,
        report: (event) => void (signal.aborted || report(download.id, event)),
        amend: (amendment) => amend(download.id, amendment),
      }),
    );
  }

  /** Resolves once nothing writes to the download's files any more. */
  async function halt(id: string) {
    const ending = running && running.download.id !== id ? null : latestAttempt;
    report(id, { type: 'pause' });
    await ending;
  }

  network.onChange((changed) => {
    connection = changed;
    change();
  });
  useSession.subscribe(() => change());
  useSettings.subscribe(() => change());
  change();

  return { change, report, amend, halt };
}
