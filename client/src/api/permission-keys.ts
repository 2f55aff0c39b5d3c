export const permissionKeys = {
  getDetailKey: (name: string) => ['permission', name],
};
