/** The paths of the files that exist. */
export const filePaths = new Set<string>();

function listPathsUnder(path: string) {
  return [...filePaths].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
}

/** Replaces react-native-blob-util with an in-memory file system. Tests define the transfers. */
export const fakeBlobUtil = {
  fs: {
    dirs: { CacheDir: '/cache' },
    mkdir: async () => {},
    exists: async (path: string) => listPathsUnder(path).length > 0,
    ls: async (path: string) =>
      listPathsUnder(path).map(filePath => filePath.slice(path.length + 1).split('/')[0]),
    async unlink(path: string) {
      listPathsUnder(path).forEach(filePath => filePaths.delete(filePath));
    },
    async mv(sourcePath: string, targetPath: string) {
      filePaths.delete(sourcePath);
      filePaths.add(targetPath);
    },
  },
  wrap: (path: string) => `wrapped:${path}`,
  fetch: jest.fn(),
  config({ path }: { path: string }): { fetch: jest.Mock } {
    filePaths.add(path);
    return { fetch: fakeBlobUtil.fetch };
  },
  android: { actionViewIntent: jest.fn() },
};
