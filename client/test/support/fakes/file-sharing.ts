export function createFakeFileSharing() {
  const jsonByFileName = new Map<string, string>();
  return {
    jsonByFileName,
    async shareJsonFile(fileName: string, json: string) {
      jsonByFileName.set(fileName, json);
    },
    async deleteSharedFiles() {
      jsonByFileName.clear();
    },
  };
}
