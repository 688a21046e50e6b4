const response = await fetch('/backend.json');

/** Told by whatever serves the page, so that one build works with any backend port. */
export const { url: backendUrl } = (await response.json()) as { url: string };
