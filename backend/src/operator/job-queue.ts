/**
 * As it loads, the job queue searches the current folder for settings of its own. It fails in one
 * that it may not read, and runs any configuration script that it finds, so it is loaded from ours.
 */
export async function loadJobQueue() {
  const calledFrom = process.cwd();
  process.chdir(import.meta.dirname);
  await import('graphile-worker');
  try {
    process.chdir(calledFrom);
  } catch {
    // Such as another user's home, under sudo. A relative path must then fail, and not lead here.
    process.chdir('/');
  }
}
