/** Sharing a file downloads it. */
export function createBrowserShare({fileSystem}) {
  return {
    async shareFile({uri, fileName}) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await fileSystem.readFile(uri));
      link.download = fileName;
      link.click();
    },
  };
}
