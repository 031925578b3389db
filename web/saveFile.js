const DOWNLOAD_GRACE_MS = 60_000;

export const saveFile = async ({ name, type, bytes }) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
};
